import { parseArgs, type ParseArgsConfig } from "node:util"
import { ConfigurationError } from "#platform/environment.ts"

/** Parses the command line. An unknown option is reported with `usage`, without a stack trace. */
export const parseArguments = <Options extends ParseArgsConfig["options"]>(
  options: Options,
  usage: string,
) => {
  try {
    return parseArgs({ options, allowPositionals: true })
  } catch (error) {
    throw new ConfigurationError(usage, { cause: error })
  }
}
