import ScenePlayer from "@/components/Player/ScenePlayer"
import useSystemBack from "@/components/useSystemBack"
import { lockScreen } from "@/device/lock"
import { stayAwake } from "@/device/stayAwake"
import { StatusBar } from "expo-status-bar"
import { useEffect, useRef } from "react"
import type { StackProps } from "./routes"

export default function PlayerScreen({
  navigation,
  route,
}: StackProps<"Player">) {
  useEffect(() => lockScreen(), [])
  useEffect(() => stayAwake(), [])

  useSystemBack(() => {})
  // Whichever handler hears a system Back first, only the exit may leave.
  const exiting = useRef(false)
  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (!exiting.current) event.preventDefault()
      }),
    [navigation],
  )
  function exit() {
    exiting.current = true
    navigation.goBack()
  }

  return (
    <>
      <StatusBar hidden />
      <ScenePlayer sceneId={route.params.sceneId} onExit={exit} />
    </>
  )
}
