import { createMMKV } from "react-native-mmkv"

export const keyValue = createMMKV()
