/** An expected "no", worded for the builder: what is wrong, then what to do. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly advice?: string,
  ) {
    super(message)
  }
}

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error
  const cause = error instanceof Error ? error.message : String(error)
  return new Refusal("That did not work", cause)
}
