import { asRefusal, type Refusal } from "@/core/refusal"
import type { PickedFile } from "@/device/picker"
import { waitingPhotoRecord, type PreparedPhoto } from "@/stores/editingRecords"
import { rotatePhoto, takeInPhoto } from "@/stores/photoIntake"
import { useRecord } from "@/stores/records"
import { attempt } from "@/utils/notices"
import { SPACE, useColors } from "@/utils/theme"
import { Camera } from "expo-camera"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import { useEffect, useEffectEvent, useState, type ReactNode } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import Confirm from "../Confirm"
import MediaImage from "../MediaImage"
import Note from "../Note"
import PhotoSources from "../Scene/PhotoSources"
import Screen from "../Screen"
import AccessOff from "./AccessOff"
import PhotoCamera from "./PhotoCamera"

interface Props {
  title: string
  /** A source that the builder has already chosen. */
  opening?: { camera?: boolean; picked?: PickedFile }
  onBack: () => void
  /** The last step, under the prepared photo. */
  renderFinish: (prepared: PreparedPhoto, busy: boolean) => ReactNode
}

/** From camera or library to an upright photo, for a new scene or a replacement. */
export default function PhotoIntake({
  title,
  opening,
  onBack,
  renderFinish,
}: Props) {
  const colors = useColors()
  const prepared = useRecord(waitingPhotoRecord, (photo) => photo)
  const [step, setStep] = useState<
    "review" | "choose" | "refused" | "camera" | "busy" | "turning"
  >(opening?.camera || opening?.picked ? "busy" : "review")
  const [problem, setProblem] = useState<Refusal>()
  // A picked photo is still in the library; any other exists only here.
  const [wasPicked, setWasPicked] = useState(false)
  const [asking, setAsking] = useState(false)

  function settle(error?: unknown) {
    setProblem(error === undefined ? undefined : asRefusal(error))
    setStep("review")
  }
  const prepare = (file: { uri: string }, picked: boolean) =>
    takeInPhoto(file).then(() => {
      setWasPicked(picked)
      settle()
    }, settle)
  const openCamera = () =>
    Camera.requestCameraPermissionsAsync().then(({ granted }) => {
      setProblem(undefined)
      setStep(granted ? "camera" : "refused")
    }, settle)
  function takeIn(file: { uri: string }, picked: boolean) {
    setProblem(undefined)
    setStep("busy")
    void prepare(file, picked)
  }

  const begin = useEffectEvent(() => {
    if (opening?.picked) void prepare(opening.picked, true)
    else if (opening?.camera) void openCamera()
  })
  useEffect(() => begin(), [])

  function leave() {
    attempt(() => waitingPhotoRecord.set(null))
    onBack()
  }

  function goBack() {
    const isRetaking = ["choose", "refused", "camera"].includes(step)
    if (prepared && isRetaking) settle()
    else if (prepared && !wasPicked) setAsking(true)
    else leave()
  }

  return (
    <Screen title={title} onBack={goBack}>
      {asking && (
        <Confirm
          title="Discard this photo?"
          detail="It is not saved anywhere else."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onCancel={() => setAsking(false)}
          onConfirm={leave}
        />
      )}
      {problem && (
        <Note problem message={problem.message} advice={problem.advice} />
      )}
      {step === "refused" && <AccessOff to="Camera" />}
      {step === "busy" ?
        <View style={styles.waiting}>
          <ActivityIndicator
            aria-label="Working"
            size="large"
            color={colors.primary}
          />
          <AppText>Getting the photo ready…</AppText>
        </View>
      : step === "camera" ?
        <PhotoCamera
          onTaken={(file) => takeIn(file, false)}
          onFailure={settle}
        />
      : prepared && (step === "review" || step === "turning") ?
        <>
          <View style={styles.photo}>
            <MediaImage
              fileName={prepared.photo.photoUri}
              contentFit="contain"
            />
          </View>
          <View style={styles.row}>
            <Button
              label="Retake"
              icon={RefreshCw}
              style={styles.half}
              disabled={step === "turning"}
              onPress={() =>
                opening?.camera ? openCamera() : setStep("choose")
              }
            />
            <Button
              label="Rotate"
              icon={RotateCw}
              style={styles.half}
              disabled={step === "turning"}
              onPress={() => {
                setStep("turning")
                rotatePhoto(prepared).then(() => settle(), settle)
              }}
            />
          </View>
          {renderFinish(prepared, step === "turning")}
        </>
      : <>
          <AppText tone="onSurfaceVariant">
            Choose a moment that matters: familiar people doing something
            together work best.
          </AppText>
          <PhotoSources
            onCamera={openCamera}
            onPicked={(file) => takeIn(file, true)}
          />
        </>
      }
    </Screen>
  )
}

const styles = StyleSheet.create({
  waiting: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.lg,
  },
  photo: { flex: 1, minHeight: 120 },
  row: { flexDirection: "row", gap: SPACE.sm },
  half: { flex: 1 },
})
