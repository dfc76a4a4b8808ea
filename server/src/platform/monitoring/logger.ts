import { pino, type DestinationStream, type LevelWithSilent } from "pino"
import { redactError } from "./redactError.ts"

const serializeError = (error: unknown) => redactError(error).stack

/** Errors logged under the `error` key are redacted. */
export const createLogger = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino({ level, serializers: { error: serializeError, err: serializeError } }, destination)
