import { SPACE, useColors } from "@/utils/theme"
import { ScrollView, StyleSheet } from "react-native"
import Button, { type ButtonProps } from "../Button"

/** Wraps onto as many rows as the screen and the text size need. */
export default function Toolbar({ tools }: { tools: ButtonProps[] }) {
  const colors = useColors()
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
          style={styles.tool}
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
  tool: { flexGrow: 1, minWidth: 86, maxWidth: 180, minHeight: 56 },
})
