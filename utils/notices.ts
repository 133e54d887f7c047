import { asRefusal } from "@/core/refusal"
import Toast from "react-native-toast-message"

const READING_TIME_MS = 6000

export function showNotice(message: string, advice?: string) {
  Toast.show({
    type: "notice",
    text1: message,
    text2: advice,
    visibilityTime: READING_TIME_MS,
  })
}

export const hideNotice = () => Toast.hide()

export function showFailure(error: unknown) {
  const { message, advice } = asRefusal(error)
  showNotice(message, advice)
}

/** Runs a step, tells the builder if it fails, and answers whether it worked. */
export function attempt(step: () => void) {
  try {
    step()
    return true
  } catch (error) {
    showFailure(error)
    return false
  }
}
