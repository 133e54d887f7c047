import { draftMedia, type HotspotDraft } from "@/core/draft"
import { hotspotFormSchema } from "@/core/hotspotForm"
import { ACTION_TYPES, findAsset, playedAssetId } from "@/core/scene"
import type { Hotspot, SceneDocument } from "@/core/scene"
import { draftActions, videoHasArrived } from "@/stores/draft"
import { draftRecord } from "@/stores/editingRecords"
import { recordingActions, useRecording } from "@/stores/recording"
import { findScene } from "@/stores/scenes"
import { attempt } from "@/utils/notices"
import { yupResolver } from "@hookform/resolvers/yup"
import Trash from "lucide-react-native/icons/trash"
import { useEffect } from "react"
import { useController, useForm, useFormState } from "react-hook-form"
import { View } from "react-native"
import Button from "../Button"
import Chip from "../Chip"
import Field from "../Field"
import Note from "../Note"
import useSystemBack from "../useSystemBack"
import { ACTION_KINDS, FAULT_WORDS } from "./actionKinds"
import LinkPanel from "./LinkPanel"
import Sheet from "./Sheet"
import { sheetStyles } from "./sheetLayout"
import SpeakPanel from "./SpeakPanel"
import SymbolRow from "./SymbolRow"
import useSheetExits from "./useSheetExits"
import VideoPanel from "./VideoPanel"

interface Props {
  document: SceneDocument
  draft: HotspotDraft
  missingMedia: ReadonlySet<string>
  beside: boolean
}

const resolver = yupResolver(hotspotFormSchema)

export default function HotspotSheet({
  document,
  draft,
  missingMedia,
  beside,
}: Props) {
  const { hotspot } = draft
  const { id, actionType, targetSceneId } = hotspot
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: hotspot,
  })
  const { field: label } = useController({ control, name: "label" })
  const { errors } = useFormState({ control })
  const isRecording = useRecording(({ phase }) => phase !== "idle")
  const exits = useSheetExits(draft, document)
  useSystemBack(exits.dismiss)
  useEffect(() => recordingActions.cancel, [])

  const change = (fields: Partial<Hotspot>) =>
    attempt(() => draftActions.change(id, fields))
  const playedId = playedAssetId(hotspot)
  const isMissing = playedId !== null && missingMedia.has(playedId)
  const played =
    isMissing ? undefined : findAsset(draftMedia(draft, document), playedId)
  const isDeadLink =
    actionType === "link" && !!targetSceneId && !findScene(targetSceneId)
  const { field } = ACTION_KINDS[actionType]
  const actionError = !hotspot[field] && !isRecording && errors[field]?.message

  async function save() {
    // Saving while recording stops first, which spares a tap.
    if (!(await recordingActions.stop())) return
    if (!(await videoHasArrived())) return
    reset({ ...(draftRecord.get()?.hotspot ?? hotspot), label: label.value })
    await handleSubmit((valid) =>
      attempt(() => draftActions.save(id, valid.label)),
    )()
  }

  return (
    <Sheet
      label="Hotspot"
      beside={beside}
      onDismiss={exits.dismiss}
      footer={
        <View style={sheetStyles.footer}>
          <Button
            label="Cancel"
            style={sheetStyles.grow}
            onPress={exits.cancel}
          />
          <Button
            label="Save"
            look={hotspot[field] || isRecording ? "primary" : "outline"}
            style={sheetStyles.grow}
            onPress={save}
          />
        </View>
      }
    >
      <Field
        label="Label"
        selectTextOnFocus
        returnKeyType="done"
        value={label.value}
        error={errors.label?.message}
        onChangeText={(text) => {
          label.onChange(text)
          change({ label: text })
        }}
      />
      <View role="radiogroup" aria-label="Action" style={sheetStyles.row}>
        {ACTION_TYPES.map((type) => (
          <Chip
            key={type}
            label={ACTION_KINDS[type].label}
            icon={ACTION_KINDS[type].icon}
            layout="stacked"
            style={sheetStyles.grow}
            selected={type === actionType}
            onPress={() => {
              void recordingActions.stop()
              change({ actionType: type })
            }}
          />
        ))}
      </View>
      {isMissing && (
        <Note
          problem
          message={FAULT_WORDS["missing-media"]}
          advice="Make it again below."
        />
      )}
      {isDeadLink && (
        <Note
          problem
          message={FAULT_WORDS["dead-link"]}
          advice="Choose another below."
        />
      )}
      {actionError && <Note problem message={actionError} />}
      {actionType === "speak" && <SpeakPanel hotspotId={id} audio={played} />}
      {actionType === "video" && <VideoPanel hotspotId={id} video={played} />}
      {actionType === "link" && (
        <LinkPanel
          hotspot={hotspot}
          onChoose={(sceneId) => change({ targetSceneId: sceneId })}
        />
      )}
      <View style={sheetStyles.row}>
        <SymbolRow
          hotspot={hotspot}
          onChoose={(symbolId) => change({ symbolId })}
        />
        {!draft.isNew && (
          <Button
            label="Delete hotspot"
            icon={Trash}
            layout="icon"
            look="plainDanger"
            onPress={exits.deleteHotspot}
          />
        )}
      </View>
      {exits.question}
    </Sheet>
  )
}
