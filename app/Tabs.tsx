import loadLater from "@/components/loadLater"
import TabBar from "@/components/TabBar"
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import BookOpen from "lucide-react-native/icons/book-open"
import ImageIcon from "lucide-react-native/icons/image"
import SettingsIcon from "lucide-react-native/icons/settings"
import { guardScreen } from "./guardScreen"
import LibraryScreen from "./LibraryScreen"
import type { TabRoutes } from "./routes"
import ScenesScreen from "./ScenesScreen"

const SettingsScreen = loadLater(async () => ({
  default: (await import("./formScreens")).SettingsScreen,
}))

const Tab = createBottomTabNavigator<TabRoutes>()
const ICONS = { Scenes: ImageIcon, Library: BookOpen, Settings: SettingsIcon }

export default function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar icons={ICONS} {...props} />}
    >
      <Tab.Screen name="Scenes" component={ScenesScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
