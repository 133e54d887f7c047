import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { ValidationError } from "yup"

/** A request that the server will not carry out, with a reason that clients can act on. */
export class Rejection extends Error {
  constructor(
    readonly status: number,
    readonly reason: string,
    message: string,
    readonly unknownKeys?: string[],
  ) {
    super(message)
  }
}

export const notFound = () => new Rejection(404, "not_found", "Not found")

function asRejection(error: FastifyError) {
  if (error instanceof Rejection) return error
  // Yup's own wording can quote the value, which may be a password.
  if (error instanceof ValidationError)
    return new Rejection(400, "invalid", `Invalid ${error.path || "request"}`)
  const { statusCode = 500 } = error
  if (statusCode === 413)
    return new Rejection(413, "too_large", "The request is too large")
  if (statusCode < 500)
    return new Rejection(statusCode, "invalid", "The request is malformed")
  return new Rejection(500, "server_fault", "The server could not do that")
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, reason, message, unknownKeys } = asRejection(error)
  if (status >= 500) request.log.error(error)
  return reply.code(status).send({ reason, message, unknownKeys })
}
