import { SPACE, useColors } from "@/utils/theme"
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native"
import Button, { type ButtonProps } from "../Button"

const ONE_ROW_WIDTH = 660

/** Wraps onto as many rows as the screen and the text size need. */
export default function Toolbar({ tools }: { tools: ButtonProps[] }) {
  const colors = useColors()
  const minWidth = useWindowDimensions().width < ONE_ROW_WIDTH ? "25%" : "12.5%"
  return (
    <ScrollView
      style={[styles.bar, { backgroundColor: colors.surfaceContainer }]}
      contentContainerStyle={styles.tools}
    >
      {tools.map((tool) => (
        <Button
          key={tool.label}
          layout="stacked"
          look="plain"
          style={[styles.tool, { minWidth }]}
          {...tool}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, maxHeight: "35%" },
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    padding: SPACE.xs,
  },
  tool: { flexGrow: 1, paddingHorizontal: 0, minHeight: 56 },
})
