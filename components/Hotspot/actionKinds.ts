import Link from "lucide-react-native/icons/link"
import Shapes from "lucide-react-native/icons/shapes"
import Video from "lucide-react-native/icons/video"
import Volume2 from "lucide-react-native/icons/volume-2"

export const ACTION_KINDS = {
  speak: { label: "Speak", icon: Volume2, field: "audioId" },
  video: { label: "Video", icon: Video, field: "videoId" },
  link: { label: "Link", icon: Link, field: "targetSceneId" },
  none: { label: "Symbol only", icon: Shapes, field: "symbolId" },
} as const

export const FAULT_WORDS = {
  "missing-media": "Its recording or video is missing",
  "dead-link": "The scene it opened is gone",
}
