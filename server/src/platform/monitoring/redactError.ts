const findErrorCode = (error: Error): string | undefined => {
  if ("code" in error && typeof error.code === "string") return error.code
  return error.cause instanceof Error ? findErrorCode(error.cause) : undefined
}

const extractStackFrames = ({ stack = "", message }: Error) =>
  stack
    .replace(message, "")
    .split("\n")
    .filter((line) => /^ {4}at /.test(line))

/**
 * Copies an error's class name, code and stack frames, and nothing else. Messages are dropped
 * because database errors quote query parameters and model errors quote the prompt.
 */
export const redactError = (error: unknown) => {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`)
  const redacted = new Error(findErrorCode(error) ?? "message redacted")
  redacted.name = error.constructor.name
  redacted.stack = [`${redacted.name}: ${redacted.message}`, ...extractStackFrames(error)].join(
    "\n",
  )
  return redacted
}
