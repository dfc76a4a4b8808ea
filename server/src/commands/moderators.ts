import { identifierSchema } from "@sekka/contract"
import { findUserByIdentifier, listIdentifiers } from "#features/accounts/identities.ts"
import { listModerators, setModeratorRole } from "#features/moderation/moderators.ts"
import type { DataContext } from "#platform/context.ts"
import { withCommandContext } from "#platform/database/withCommandContext.ts"
import { ConfigurationError } from "#platform/environment.ts"
import { runEntryPoint } from "#platform/runEntryPoint.ts"
import { parseArguments } from "./parseArguments.ts"

const USAGE = `Usage: npm run moderators -- COMMAND
  grant IDENTIFIER    Make the account with this e-mail address or mobile number a moderator
  revoke IDENTIFIER   Take the role away
  list                Show every moderator`

const handleList = async (context: DataContext) => {
  const moderators = await listModerators(context)
  if (moderators.length === 0)
    console.log("No moderators. Add one with: npm run moderators -- grant IDENTIFIER")
  for (const { id, name } of moderators)
    console.log(`${name ?? id}  ${(await listIdentifiers(context, id)).join(", ")}`)
}

const handleRoleChange = async (context: DataContext, input: string, isModerator: boolean) => {
  const identifier = identifierSchema.safeParse(input).data
  if (!identifier)
    throw new ConfigurationError(
      `"${input}" is not an e-mail address or an Egyptian mobile number.`,
    )
  const user = await findUserByIdentifier(context, identifier)
  if (!user) throw new ConfigurationError(`No account signs in with ${identifier}.`)
  await setModeratorRole(context, user.id, isModerator)
  console.log(`${identifier} is ${isModerator ? "now" : "no longer"} a moderator.`)
}

const selectCommand = (): ((context: DataContext) => Promise<void>) => {
  const [command, input, ...extraArguments] = parseArguments({}, USAGE).positionals
  if (command === "list") return handleList
  if ((command === "grant" || command === "revoke") && input && extraArguments.length === 0)
    return (context) => handleRoleChange(context, input, command === "grant")
  throw new ConfigurationError(USAGE)
}

await runEntryPoint(() => withCommandContext(selectCommand()))
