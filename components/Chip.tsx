import Button, { type ButtonProps } from "./Button"

interface Props extends Omit<ButtonProps, "look" | "role"> {
  selected: boolean
}

/** One option of several. Put a set inside a view with the `radiogroup` role. */
export default function Chip({ selected, ...rest }: Props) {
  return (
    <Button
      role="radio"
      aria-checked={selected}
      look={selected ? "primary" : "outline"}
      {...rest}
    />
  )
}
