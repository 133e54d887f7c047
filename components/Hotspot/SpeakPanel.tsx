import { CLIP_LIMIT_MS } from "@/core/limits"
import type { MediaAsset } from "@/core/media"
import { clockTime, inSeconds } from "@/core/text"
import { playOnce } from "@/device/sound"
import { useMediaUri } from "@/stores/media"
import { recordingActions, useRecording } from "@/stores/recording"
import { CORNER, useColors } from "@/utils/theme"
import Mic from "lucide-react-native/icons/mic"
import Play from "lucide-react-native/icons/play"
import Square from "lucide-react-native/icons/square"
import { useEffect, useState } from "react"
import { AppState, StyleSheet, View } from "react-native"
import AppText from "../AppText"
import Button from "../Button"
import AccessOff from "../Capture/AccessOff"
import Note from "../Note"
import { sheetStyles } from "./sheetLayout"

export default function SpeakPanel({
  hotspotId,
  audio,
}: {
  hotspotId: string
  audio?: MediaAsset
}) {
  const colors = useColors()
  const { phase, elapsedMs, level, refused, problem } = useRecording()
  const uri = useMediaUri(audio?.localUri)
  const [playback, setPlayback] = useState<{ stop(): void }>()
  const isRecording = phase === "recording"

  useEffect(() => () => playback?.stop(), [playback])
  useEffect(() => {
    void recordingActions.checkPermission()
    // The builder may be coming back from the system's settings.
    const appState = AppState.addEventListener(
      "change",
      recordingActions.checkPermission,
    )
    return () => appState.remove()
  }, [])

  function play() {
    playback?.stop()
    if (uri && audio) setPlayback({ stop: playOnce(uri, audio.startMs) })
  }
  function record() {
    setPlayback(undefined)
    void recordingActions.start(hotspotId)
  }

  return (
    <>
      <View style={sheetStyles.row}>
        <Button
          label={
            isRecording ? "Stop"
            : audio ?
              "Re-record"
            : "Record"
          }
          icon={isRecording ? Square : Mic}
          look={
            isRecording ? "danger"
            : audio ?
              "outline"
            : "primary"
          }
          disabled={refused}
          style={styles.big}
          onPress={isRecording ? recordingActions.stop : record}
        />
        {audio && phase === "idle" && (
          <Button
            label="Play"
            icon={Play}
            disabled={!uri}
            style={styles.big}
            onPress={play}
          />
        )}
      </View>
      {isRecording ?
        <View style={sheetStyles.row}>
          <View
            testID="level-meter"
            style={[styles.meter, { backgroundColor: colors.outlineVariant }]}
          >
            <View
              style={{
                width: `${level * 100}%`,
                backgroundColor: colors.error,
              }}
            />
          </View>
          <AppText variant="caption">
            {clockTime(elapsedMs)} of {clockTime(CLIP_LIMIT_MS)}
          </AppText>
        </View>
      : <AppText variant="caption" tone="onSurfaceVariant" aria-live="polite">
          {phase !== "idle" ?
            "One moment…"
          : audio ?
            `Message: ${inSeconds(audio.durationMs ?? 0)}`
          : "Say it the way your child would."}
        </AppText>
      }
      {refused && <AccessOff to="Microphone" />}
      {problem && (
        <Note problem message={problem.message} advice={problem.advice} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  big: { flexGrow: 1, minHeight: 60 },
  meter: {
    flex: 1,
    flexDirection: "row",
    height: 12,
    borderRadius: CORNER.round,
    overflow: "hidden",
  },
})
