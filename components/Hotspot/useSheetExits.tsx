import { hasUnsavedChoices, type HotspotDraft } from "@/core/draft"
import type { SceneDocument } from "@/core/scene"
import { draftActions, isVideoArriving } from "@/stores/draft"
import { recordingActions, useRecording } from "@/stores/recording"
import { attempt } from "@/utils/notices"
import { useState } from "react"
import Confirm from "../Confirm"

const QUESTIONS = {
  recording: {
    title: "Discard the new recording?",
    detail: "What you have just recorded has not been saved.",
  },
  retake: {
    title: "Discard this second try?",
    detail:
      "It is still recording. The message that you recorded before it stays.",
    cancelLabel: "Keep recording",
  },
  choices: {
    title: "Discard your changes?",
    detail: "What you have just typed or chosen has not been saved.",
  },
  hotspot: {
    title: "Delete this hotspot?",
    detail: "What you have just recorded goes with it.",
    confirmLabel: "Delete",
  },
}
type Loss = keyof typeof QUESTIONS

/** The ways out of the sheet other than Save, and the question that each asks before it loses work. */
export default function useSheetExits(
  draft: HotspotDraft,
  document: SceneDocument,
) {
  const [asking, setAsking] = useState<Loss>()
  const phase = useRecording((state) => state.phase)
  const isRetaking =
    phase === "recording" && draft.newMedia.some(({ kind }) => kind === "audio")
  // The second try can end by itself under the question.
  if (asking === "retake" && !isRetaking) setAsking(undefined)

  function accept(loss: Loss) {
    if (loss === "retake") recordingActions.cancel()
    else if (loss === "hotspot")
      attempt(() => draftActions.deleteHotspot(draft.hotspot.id))
    else attempt(draftActions.discard)
  }

  function leave(loss: Loss, { mayBeSlip = false } = {}) {
    // Stopping would put the second try in place of the unsaved first.
    if (isRetaking) return setAsking("retake")
    const hasNewMedia =
      draft.newMedia.length > 0 ||
      phase === "recording" ||
      phase === "saving" ||
      isVideoArriving()
    void recordingActions.stop()
    if (hasNewMedia) setAsking(loss)
    else if (mayBeSlip && hasUnsavedChoices(draft, document))
      setAsking("choices")
    else accept(loss)
  }

  return {
    cancel: () => leave("recording"),
    deleteHotspot: () => leave("hotspot"),
    /** Back, Escape or a swipe may be a slip, so they ask about more than Cancel does. */
    dismiss: () => leave("recording", { mayBeSlip: true }),
    question: asking && (
      <Confirm
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        {...QUESTIONS[asking]}
        onCancel={() => setAsking(undefined)}
        onConfirm={() => accept(asking)}
      />
    ),
  }
}
