import { stopsOf, BACK, type Visit } from "@/core/player"
import { stopRect, type PlayerLayout } from "@/core/playerLayout"
import type { Player } from "@/stores/player"
import { StyleSheet, View } from "react-native"
import MediaImage from "../MediaImage"
import ScanHighlight from "./ScanHighlight"
import StopControl from "./StopControl"
import useReducedMotion from "./useReducedMotion"

interface Props {
  player: Player
  visit: Visit
  layout: PlayerLayout
}

/** The photo and everything drawn on it. */
export default function Stage({ player, visit, layout }: Props) {
  const reducedMotion = useReducedMotion()
  return (
    <>
      <View testID="scene-photo" style={[styles.photo, layout.photo]}>
        <MediaImage
          fileName={visit.document.scene.photoUri}
          contentFit="fill"
        />
      </View>
      {stopsOf(visit).map((stop) => (
        <StopControl
          key={stop === BACK ? BACK : stop.id}
          player={player}
          stop={stop}
          rect={stopRect(stop, layout)}
          reducedMotion={reducedMotion}
        />
      ))}
      {player.settings.accessMode !== "touch" && (
        <ScanHighlight player={player} layout={layout} />
      )}
    </>
  )
}

const styles = StyleSheet.create({ photo: { position: "absolute" } })
