import { idSchema, toCairoDate } from "@sekka/contract"
import { z } from "zod"
import { findMailRecipient, sendTopicMail } from "#features/notifications/mail/sendTopicMail.ts"
import { defineTask } from "#platform/queue/tasks.ts"
import { getDigest } from "../readDigests.ts"
import { composeDigestMail } from "./composeDigestMail.ts"

export const mailDigestTask = defineTask({
  name: "mail_digest",
  payloadSchema: z.object({ digestId: idSchema, userId: idSchema }),
  async run(context, { digestId, userId }) {
    const recipient = await findMailRecipient(context, userId, "digest")
    if (!recipient) return
    const { user } = recipient
    const digest = await getDigest(context, user, digestId, user.lang)
    // A mail delayed past midnight would be the second digest of the next day.
    if (digest.sent_on !== toCairoDate(context.clock.now()) || digest.jobs.length === 0) return
    await sendTopicMail(context, recipient, composeDigestMail(context, digest, user.lang))
  },
})
