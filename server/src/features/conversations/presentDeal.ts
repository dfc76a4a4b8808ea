import { hasAgreedDeal, type Deal } from "@sekka/contract"
import type { ConversationRow } from "./tables.ts"

export const presentDeal = (conversation: ConversationRow): Deal | null => {
  const { hirerId, freelancerId, dealState, dealVersion, dealTerms, dealProposerId } = conversation
  if (!dealTerms || !dealProposerId) return null
  return {
    ...dealTerms,
    version: dealVersion,
    proposed_by: dealProposerId,
    agreed_by: hasAgreedDeal(dealState) ? [hirerId, freelancerId] : [dealProposerId],
  }
}
