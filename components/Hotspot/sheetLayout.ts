import { COLUMN_WIDTH, SPACE } from "@/utils/theme"
import { StyleSheet } from "react-native"

export const SHEET_SHARE = 0.6
export const SHEET_WIDTH = 380

const column = {
  width: "100%",
  maxWidth: COLUMN_WIDTH,
  alignSelf: "center",
} as const

export const sheetStyles = StyleSheet.create({
  content: {
    ...column,
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  footer: {
    ...column,
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.sm,
  },
  grow: { flexGrow: 1 },
})
