import { array, object, string, type InferType } from "yup"
import { openRecord } from "./records"
import { findOwnScene, findScene } from "./scenes"

const placeSchema = object({
  name: string()
    .oneOf(["NewScene", "Editor", "Player"] as const)
    .required(),
  sceneId: string(),
})
type Place = InferType<typeof placeSchema>

/** The screens open above the tabs, so that a reload or a kill returns to them. */
const placeRecord = openRecord<Place[]>({
  key: "place",
  version: 1,
  schema: array(placeSchema.required()).required(),
  initial: [],
})

export function rememberPlace(routes: { name: string; params?: object }[]) {
  const places = routes
    .map(({ name, params = {} }) => ({
      name,
      sceneId: "sceneId" in params ? params.sceneId : undefined,
    }))
    .filter((place): place is typeof place & Place =>
      placeSchema.isValidSync(place),
    )
  try {
    placeRecord.set(places)
  } catch {
    // Moving between screens must work on a full disk too.
  }
}

export const recallPlace = () =>
  placeRecord
    .get()
    .filter(
      ({ name, sceneId = "" }) =>
        name === "NewScene" ||
        (name === "Editor" ? findOwnScene(sceneId) : findScene(sceneId)),
    )
    .map(({ name, sceneId }) => ({ name, params: { sceneId } }))
