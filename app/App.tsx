import loadLater from "@/components/loadLater"
import Notices from "@/components/Notices"
import { keepAppOffline } from "@/device/offline"
// Opened at launch, so that one which cannot be read is reported, and stops the sweep.
import "@/stores/editingRecords"
import { sweepOrphanFiles } from "@/stores/media"
import { recallPlace, rememberPlace } from "@/stores/place"
import { loadSync } from "@/stores/loadSync"
import { useColors } from "@/utils/theme"
import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { StatusBar } from "expo-status-bar"
import { useEffect, useState } from "react"
import { AppState } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { guardScreen, rootNavigation } from "./guardScreen"
import type { StackRoutes } from "./routes"
import Tabs from "./Tabs"

const NewSceneScreen = loadLater(async () => ({
  default: (await import("./formScreens")).NewSceneScreen,
}))
const EditorScreen = loadLater(async () => ({
  default: (await import("./formScreens")).EditorScreen,
}))
const PlayerScreen = loadLater(() => import("./PlayerScreen"))
const CreditsScreen = loadLater(() => import("./CreditsScreen"))
const PrivacyScreen = loadLater(() => import("./PrivacyScreen"))

const Stack = createNativeStackNavigator<StackRoutes>()

/** Long enough for the first screen to be drawn and touched. */
const SETTLE_MS = 250

/** Work that can wait. None of it failing stops the app. */
const afterFirstScreen = () =>
  Promise.allSettled([
    PlayerScreen.preload(),
    NewSceneScreen.preload(),
    EditorScreen.preload(),
    sweepOrphanFiles(),
    keepAppOffline(),
    loadSync().then((sync) => sync.startSync()),
  ])

const rememberScreens = () =>
  rememberPlace(rootNavigation.getRootState()?.routes ?? [])

export default function App() {
  const colors = useColors()
  const [initialState] = useState(() => ({
    routes: [{ name: "Tabs" }, ...recallPlace()],
  }))
  useEffect(() => {
    const timer = setTimeout(afterFirstScreen, SETTLE_MS)
    return () => clearTimeout(timer)
  }, [])
  // Another tab may have stored its own place since, and a reload must return here.
  useEffect(() => {
    const watch = AppState.addEventListener("change", rememberScreens)
    return () => watch.remove()
  }, [])

  return (
    <SafeAreaProvider>
      <StatusBar />
      <NavigationContainer
        ref={rootNavigation}
        initialState={initialState}
        onStateChange={rememberScreens}
        documentTitle={{ enabled: false }}
        theme={{
          ...DefaultTheme,
          colors: { ...DefaultTheme.colors, background: colors.surface },
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={guardScreen}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="NewScene" component={NewSceneScreen} />
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            // An edge swipe would fight with drawing.
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen
            name="Player"
            component={PlayerScreen}
            options={{ gestureEnabled: false, animation: "none" }}
          />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      <Notices />
    </SafeAreaProvider>
  )
}
