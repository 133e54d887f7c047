import Button from "@/components/Button"
import PhotoIntake from "@/components/Capture/PhotoIntake"
import useSceneName from "@/components/Scene/useSceneName"
import { waitingPhotoRecord } from "@/stores/editingRecords"
import { createScene } from "@/stores/photoIntake"
import { attempt } from "@/utils/notices"
import Check from "lucide-react-native/icons/check"
import type { StackProps } from "./routes"

export default function NewSceneScreen({
  navigation,
  route,
}: StackProps<"NewScene">) {
  const { nameField, submit } = useSceneName("My scene", (name) =>
    attempt(() => {
      const prepared = waitingPhotoRecord.get()
      if (prepared)
        navigation.replace("Editor", { sceneId: createScene(name, prepared) })
    }),
  )
  return (
    <PhotoIntake
      title="New scene"
      opening={route.params}
      onBack={navigation.goBack}
      renderFinish={(_, busy) => (
        <>
          {nameField}
          <Button
            label="Create scene"
            icon={Check}
            look="primary"
            disabled={busy}
            onPress={submit}
          />
        </>
      )}
    />
  )
}
