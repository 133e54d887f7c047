import ScenePlayer from "@/components/Player/ScenePlayer"
import { lockScreen } from "@/device/lock"
import { stayAwake } from "@/device/stayAwake"
import { StatusBar } from "expo-status-bar"
import { useEffect } from "react"
import type { StackProps } from "./routes"

export default function PlayerScreen({
  navigation,
  route,
}: StackProps<"Player">) {
  useEffect(() => lockScreen(), [])
  useEffect(() => stayAwake(), [])
  return (
    <>
      <StatusBar hidden />
      <ScenePlayer sceneId={route.params.sceneId} onExit={navigation.goBack} />
    </>
  )
}
