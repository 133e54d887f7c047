import { asRefusal, type Refusal } from "@/core/refusal"
import { signInSchema } from "@/core/syncAddress"
import { accountRecord } from "@/stores/syncRecords"
import { loadSync } from "@/stores/loadSync"
import { yupResolver } from "@hookform/resolvers/yup"
import { useState } from "react"
import { Controller, useForm } from "react-hook-form"
import Button from "../Button"
import Field from "../Field"
import Note from "../Note"

const FIELDS = [
  {
    name: "address",
    label: "Server address",
    inputMode: "url",
    placeholder: "https://",
  },
  { name: "email", label: "Email", inputMode: "email", autoComplete: "email" },
  {
    name: "password",
    label: "Password",
    autoComplete: "current-password",
    secureTextEntry: true,
  },
] as const

export default function AccountForm() {
  const { address, email } = accountRecord.get()
  const [refusal, setRefusal] = useState<Refusal>()
  const {
    control,
    handleSubmit,
    formState: { isSubmitting },
  } = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { address, email, password: "" },
  })
  const send = handleSubmit((values) => {
    setRefusal(undefined)
    return loadSync()
      .then((sync) => sync.signIn(values))
      .catch((error) => setRefusal(asRefusal(error)))
  })
  const submit = () => void (isSubmitting || send())
  return (
    <>
      {FIELDS.map(({ name, ...input }) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field, fieldState }) => (
            <Field
              {...input}
              autoCapitalize="none"
              autoCorrect={false}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onSubmitEditing={submit}
            />
          )}
        />
      ))}
      {refusal && (
        <Note problem message={refusal.message} advice={refusal.advice} />
      )}
      <Button
        label="Sign in"
        look="primary"
        disabled={isSubmitting}
        onPress={submit}
      />
    </>
  )
}
