import { AGREED_DEAL_STATES, type ContactDetails } from "@sekka/contract"
import { and, eq, inArray } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import type { DataContext } from "#platform/context.ts"
import { hasParticipant } from "./access.ts"
import { conversations } from "./tables.ts"

export const CONTACT_COLUMNS = { phone_e164: users.phoneE164, socials: users.socials }

/** Returns a user's contacts if they and the viewer have an agreed or finished deal, else null. */
export const findRevealedContacts = async (
  { db }: DataContext,
  viewerId: string,
  userId: string,
): Promise<ContactDetails | null> => {
  if (viewerId === userId) return null
  const [contacts] = await db
    .select(CONTACT_COLUMNS)
    .from(users)
    .innerJoin(conversations, and(hasParticipant(viewerId), hasParticipant(userId)))
    .where(
      and(
        eq(users.id, userId),
        inArray(conversations.dealState, AGREED_DEAL_STATES),
        isUserVisibleTo(viewerId, userId),
      ),
    )
    .limit(1)
  return contacts ?? null
}
