import { object, string } from "yup"
import { ACTION_TYPES, type ActionType } from "./scene"
import { labelSchema } from "./text"

const neededFor = (action: ActionType, message: string) =>
  string()
    .nullable()
    .defined()
    .when("actionType", {
      is: action,
      then: (field) => field.required(message),
    })

export const hotspotFormSchema = object({
  label: labelSchema,
  actionType: string().oneOf(ACTION_TYPES).required(),
  audioId: neededFor("speak", "Record a message first"),
  videoId: neededFor("video", "Record or import a video first"),
  targetSceneId: neededFor("link", "Choose the scene to open"),
  symbolId: neededFor("none", "Choose a symbol first"),
})
