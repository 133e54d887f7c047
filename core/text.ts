import { countGraphemes } from "unicode-segmenter/grapheme"
import { string } from "yup"
import { LABEL_LENGTH, SCENE_NAME_LENGTH } from "./limits"

/** One visible character can stack any number of marks, so bound those too. */
const CODE_UNITS_PER_CHARACTER = 32

const shortText = (noun: string, limit: number) =>
  string()
    .trim()
    .required(`Enter a ${noun}`)
    .test(
      "length",
      `Keep the ${noun} to ${limit} characters or fewer`,
      (text = "") =>
        text.length <= limit * CODE_UNITS_PER_CHARACTER &&
        countGraphemes(text) <= limit,
    )

export const sceneNameSchema = shortText("name", SCENE_NAME_LENGTH)
export const labelSchema = shortText("label", LABEL_LENGTH)

export const countOf = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`

/** Minutes and seconds, such as 1:05. */
export function clockTime(ms: number) {
  const seconds = Math.floor(ms / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
}

export const inSeconds = (ms: number) => `${(ms / 1000).toFixed(1)} seconds`
