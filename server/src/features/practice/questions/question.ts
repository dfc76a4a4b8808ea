import { localizedTextSchema } from "@sekka/contract"
import { z } from "zod"

export const questionSchema = z.object({
  /** What a good answer is: something that happened, a way of working, or a position with a reason. */
  style: z.enum(["story", "process", "statement"]),
  text: localizedTextSchema,
  /** What a strong answer covers. */
  tip: localizedTextSchema,
  /** Comma-separated words that a relevant answer may use, besides those of `text` and `tip`. */
  keywords: z.string().optional(),
  /** For a question about one skill, which a relevant answer has to be about. */
  skillId: z.string().optional(),
  /** For a question about a skill or a duty, whose answer may use any words of the trade. */
  tradeId: z.string().optional(),
})
export type Question = z.infer<typeof questionSchema>
