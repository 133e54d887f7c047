import type { PickedFile } from "@/device/picker"
import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

export type TabRoutes = {
  Scenes: undefined
  Library: undefined
  Settings: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  NewScene: { camera?: boolean; picked?: PickedFile } | undefined
  Editor: { sceneId: string }
  Player: { sceneId: string }
  Credits: undefined
  Privacy: undefined
}

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>

/** What a tab needs of navigation: opening the screens above it. */
export type TabProps = {
  navigation: Pick<StackProps<"Tabs">["navigation"], "navigate">
}
