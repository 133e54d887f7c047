import { Platform, useColorScheme, useWindowDimensions } from "react-native"

const LIGHT = {
  surface: "#FAF7F2",
  surfaceContainer: "#F0EBE3",
  surfaceContainerHigh: "#E3DDD3",
  onSurface: "#211E1A",
  onSurfaceVariant: "#57514A",
  outline: "#7D766C",
  outlineVariant: "#D2CBC0",
  primary: "#38332D",
  onPrimary: "#FFFFFF",
  error: "#B0261C",
  onError: "#FFFFFF",
  errorContainer: "#FBE3DF",
  scrim: "rgba(23, 21, 18, 0.6)",
}
export type Colors = typeof LIGHT

const DARK: Colors = {
  surface: "#171512",
  surfaceContainer: "#24211D",
  surfaceContainerHigh: "#36322C",
  onSurface: "#EDE7DE",
  onSurfaceVariant: "#BFB7AB",
  outline: "#948C80",
  outlineVariant: "#48433C",
  primary: "#EDE7DE",
  onPrimary: "#211E1A",
  error: "#FFB2A8",
  onError: "#53100A",
  errorContainer: "#44170F",
  scrim: "rgba(0, 0, 0, 0.7)",
}

/** Marks drawn over a photo pair a light and a dark tone, so one always shows. */
export const ON_PHOTO = {
  light: "#FFFFFF",
  dark: "#171512",
  shade: "rgba(23, 21, 18, 0.85)",
  selected: "#FFD60A",
  fault: "#B0261C",
  backdrop: "#000000",
}

export const useColors = () => (useColorScheme() === "dark" ? DARK : LIGHT)

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const CORNER = { control: 8, card: 12, sheet: 20, round: 999 }
export const GLYPH = { sm: 16, md: 20, lg: 24, xl: 48 }
export const COLUMN_WIDTH = 600
/** For pictures, which gain from width as text does not. */
export const WIDE_COLUMN_WIDTH = 900

// Phones scale points by the system's text size; browsers scale only rem.
const scalable = (points: number) =>
  Platform.OS === "web" ? (`${points / 16}rem` as unknown as number) : points

const face = (name: string) =>
  Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name
const REGULAR = face("AtkinsonHyperlegibleNext-Regular")
const BOLD = face("AtkinsonHyperlegibleNext-Bold")

export const TYPE = {
  title: { fontFamily: BOLD, fontSize: scalable(22) },
  heading: { fontFamily: BOLD, fontSize: scalable(18) },
  strong: { fontFamily: BOLD, fontSize: scalable(16) },
  body: { fontFamily: REGULAR, fontSize: scalable(16) },
  caption: { fontFamily: REGULAR, fontSize: scalable(14) },
  small: { fontFamily: REGULAR, fontSize: scalable(12) },
}

export function useIsTablet() {
  const { width, height } = useWindowDimensions()
  return Math.min(width, height) >= COLUMN_WIDTH
}
