import FaultBoundary from "@/components/FaultBoundary"
import { createNavigationContainerRef } from "@react-navigation/native"
import type { ReactElement } from "react"
import type { StackRoutes } from "./routes"

export const rootNavigation = createNavigationContainerRef<StackRoutes>()

const goToScenes = () =>
  rootNavigation.reset({ index: 0, routes: [{ name: "Tabs" }] })

export const guardScreen = ({ children }: { children: ReactElement }) => (
  <FaultBoundary onLeave={goToScenes}>{children}</FaultBoundary>
)
