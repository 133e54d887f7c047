import type { SceneDocument } from "@/core/scene"
import { hotspotsOnlyIn } from "@/core/sceneDifference"
import type { RemoteScene } from "@/core/syncProtocol"
import { countOf } from "@/core/text"
import { mediaFiles } from "@/device/mediaFiles"
import { useMediaUri } from "@/stores/media"
import { loadSync } from "@/stores/loadSync"
import { CORNER, SPACE } from "@/utils/theme"
import { Image } from "expo-image"
import { useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "../AppText"

interface Props {
  place: string
  document: SceneDocument
  /** The version on the other side, if there is one. */
  rival?: SceneDocument | null
  picture?: string | null
}

function Version({ place, document, rival, picture }: Props) {
  const { scene, hotspots } = document
  const differing =
    rival?.scene.id === scene.id ? hotspotsOnlyIn(document, rival) : []
  const edited = new Date(scene.updatedAt).toLocaleString(undefined, {
    dateStyle: "medium",
    timeStyle: "short",
  })
  return (
    <View style={styles.row}>
      <Image
        source={picture}
        accessibilityLabel=""
        cachePolicy="none"
        style={styles.picture}
      />
      <View style={styles.words}>
        <AppText variant="caption" tone="onSurfaceVariant">
          {place}
        </AppText>
        <AppText variant="strong">{scene.name}</AppText>
        <AppText variant="caption">{`${countOf(hotspots.length, "hotspot")}, edited ${edited}`}</AppText>
        {differing.length > 0 && (
          <AppText variant="caption">
            Different here: {differing.join(", ")}
          </AppText>
        )}
      </View>
    </View>
  )
}

export function DeviceVersion({
  document,
  rival,
}: Pick<Props, "document" | "rival">) {
  const picture = useMediaUri(document.scene.thumbnailUri)
  return (
    <Version
      place="On this device"
      document={document}
      rival={rival}
      picture={picture}
    />
  )
}

export function AccountVersion({
  remote,
  rival,
}: Pick<Props, "rival"> & { remote: RemoteScene }) {
  const [picture, setPicture] = useState<string | null>(null)
  useEffect(() => {
    // The name and date still tell the two apart if the picture does not come.
    const fetched = loadSync()
      .then((sync) => sync.fetchThumbnail(remote))
      .catch(() => null)
    void fetched.then(setPicture)
    return () =>
      void fetched.then((uri) => uri && mediaFiles.discardSource(uri))
  }, [remote])
  return (
    <Version
      place="In the account"
      document={remote.document}
      rival={rival}
      picture={picture}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  picture: { width: 96, height: 72, borderRadius: CORNER.control },
  words: { flex: 1 },
})
