import type { MediaAsset } from "@/core/media"
import { asRefusal } from "@/core/refusal"
import { clockTime } from "@/core/text"
import { pickFile, type PickedFile } from "@/device/picker"
import { attachVideo } from "@/stores/draft"
import { useMediaUri } from "@/stores/media"
import { hideNotice, showNotice } from "@/utils/notices"
import Images from "lucide-react-native/icons/images"
import Play from "lucide-react-native/icons/play"
import Video from "lucide-react-native/icons/video"
import { useEffect, useState } from "react"
import { View } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import FilmScreen from "../Capture/FilmScreen"
import Note from "../Note"
import Overlay from "../Overlay"
import VideoOverlay from "../Player/VideoOverlay"
import { sheetStyles } from "./sheetLayout"

export default function VideoPanel({
  hotspotId,
  video,
}: {
  hotspotId: string
  video?: MediaAsset
}) {
  const uri = useMediaUri(video?.localUri)
  const [step, setStep] = useState<"filming" | "checking" | "playing">()
  const [advice, setAdvice] = useState<string>()
  const rest = () => setStep(undefined)
  useEffect(() => hideNotice, [])

  function fail(error: unknown) {
    const refusal = asRefusal(error)
    showNotice(refusal.message)
    setAdvice(refusal.advice ?? "")
    rest()
  }
  function attach(file: PickedFile | null) {
    if (!file) return
    hideNotice()
    setAdvice(undefined)
    setStep("checking")
    attachVideo(hotspotId, file).then(rest, fail)
  }

  return (
    <>
      <View style={sheetStyles.row}>
        <Button
          label="Record video"
          icon={Video}
          style={sheetStyles.grow}
          disabled={step === "checking"}
          onPress={() => setStep("filming")}
        />
        <Button
          label="Import video"
          icon={Images}
          style={sheetStyles.grow}
          disabled={step === "checking"}
          onPress={() => pickFile("video").then(attach, fail)}
        />
        {video && (
          <Button
            label="Play"
            icon={Play}
            style={sheetStyles.grow}
            disabled={!uri}
            onPress={() => setStep("playing")}
          />
        )}
      </View>
      <AppText variant="caption" tone="onSurfaceVariant" aria-live="polite">
        {step === "checking" ?
          "Checking the video…"
        : video ?
          `Video: ${clockTime(video.durationMs ?? 0)}`
        : "Up to one minute long."}
      </AppText>
      {advice !== undefined && (
        <Note problem message="That video was not added" advice={advice} />
      )}
      {step === "filming" && (
        <FilmScreen onFilmed={attach} onFailure={fail} onBack={rest} />
      )}
      {step === "playing" && uri && (
        <Overlay label="Video" onClose={rest}>
          <VideoOverlay uri={uri} onClose={rest} />
        </Overlay>
      )}
    </>
  )
}
