import { sceneNameSchema } from "@/core/text"
import { yupResolver } from "@hookform/resolvers/yup"
import { useController, useForm } from "react-hook-form"
import { object } from "yup"
import Field from "../Field"

const resolver = yupResolver(object({ name: sceneNameSchema }))

/** The "Scene name" field, and the handler that checks and submits it. */
export default function useSceneName(
  initial: string,
  onValid: (name: string) => void,
  autoFocus = false,
) {
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: initial },
  })
  const { field, fieldState } = useController({ control, name: "name" })
  const submit = () => handleSubmit(({ name }) => onValid(name))()
  const nameField = (
    <Field
      label="Scene name"
      selectTextOnFocus
      autoFocus={autoFocus}
      returnKeyType="done"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onSubmitEditing={submit}
    />
  )
  return { nameField, submit }
}
