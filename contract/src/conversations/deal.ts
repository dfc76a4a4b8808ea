import { z } from "zod"
import { createPublicTextSchema } from "../contacts/index.ts"
import { dateSchema, idSchema, priceSchema } from "../core/index.ts"

export const DEAL_SCOPE_LENGTH = 500

export const dealStateSchema = z.enum(["none", "proposed", "agreed", "finished"])
export type DealState = z.infer<typeof dealStateSchema>

export const DEAL_ACTIONS = ["propose", "agree", "decline", "withdraw", "finish"] as const
export type DealAction = (typeof DEAL_ACTIONS)[number]

interface DealTransition {
  from: DealState[]
  to: DealState
  /** The side of the current proposal that may act. Absent means either participant. */
  actor?: "proposer" | "recipient"
  isAllowedWhenReadOnly?: boolean
}

export const DEAL_TRANSITIONS: Record<DealAction, DealTransition> = {
  propose: { from: ["none", "proposed"], to: "proposed" },
  agree: { from: ["proposed"], to: "agreed", actor: "recipient" },
  decline: { from: ["proposed"], to: "none", actor: "recipient" },
  withdraw: { from: ["proposed"], to: "none", actor: "proposer" },
  // Allowed across a block, so that nobody can avoid a review by blocking.
  finish: { from: ["agreed"], to: "finished", isAllowedWhenReadOnly: true },
}

/** A deal from one participant's side. */
export interface DealPosition {
  state: DealState
  isProposer: boolean
  isReadOnly: boolean
}

export const isDealActionAllowed = (action: DealAction, position: DealPosition) => {
  const { from, actor, isAllowedWhenReadOnly = false } = DEAL_TRANSITIONS[action]
  return (
    from.includes(position.state) &&
    (actor === undefined || (actor === "proposer") === position.isProposer) &&
    (isAllowedWhenReadOnly || !position.isReadOnly)
  )
}

/** The states in which contacts are shown and messages are no longer masked. */
export const AGREED_DEAL_STATES: DealState[] = ["agreed", "finished"]

export const hasAgreedDeal = (state: DealState) => AGREED_DEAL_STATES.includes(state)

export const dealTermsSchema = z.object({
  price_egp: priceSchema,
  scope: createPublicTextSchema(DEAL_SCOPE_LENGTH),
  delivery_date: dateSchema.nullable().default(null),
})
export type DealTerms = z.output<typeof dealTermsSchema>

export const dealSchema = z
  .object({
    /** Rises with every proposal in the conversation. */
    version: z.int(),
    price_egp: z.int(),
    scope: z.string(),
    delivery_date: dateSchema.nullable(),
    proposed_by: idSchema,
    agreed_by: z.array(idSchema),
  })
  .meta({ id: "Deal" })
export type Deal = z.infer<typeof dealSchema>
