import { SvgXml } from "react-native-svg"
import type { DrawingProps } from "./Drawing"

export default function Drawing({ svg, size }: DrawingProps) {
  // The key keeps gradients of a recycled cell's last drawing out of this one.
  return <SvgXml key={svg} xml={svg} width={size} height={size} />
}
