import { randomUUID } from "node:crypto"
import { idSchema, localizedTextSchema } from "@sekka/contract"
import { z } from "zod"
import { renderHeading, renderParagraph } from "#features/notifications/mail/layout.ts"
import { markup } from "#features/notifications/mail/markup.ts"
import { findMailRecipient, sendTopicMail } from "#features/notifications/mail/sendTopicMail.ts"
import { notifyUser } from "#features/notifications/notifyUser.ts"
import type { ServerContext } from "#platform/context.ts"
import { defineTask, enqueueTask } from "#platform/queue/tasks.ts"
import type { DueTracker } from "./dueTrackers.ts"
import { messages, type CheckinText } from "./messages.ts"

export const mailCheckinTask = defineTask({
  name: "mail_checkin",
  payloadSchema: z.object({
    mailId: idSchema,
    userId: idSchema,
    trackerId: idSchema,
    title: localizedTextSchema,
    body: localizedTextSchema,
  }),
  async run(context, { mailId, userId, trackerId, title, body }) {
    const recipient = await findMailRecipient(context, userId, "checkins")
    if (!recipient) return
    const language = recipient.user.lang
    await sendTopicMail(context, recipient, {
      key: mailId,
      subject: title[language],
      preview: body[language],
      content: markup`${renderHeading(title[language])}${renderParagraph(body[language])}`,
      text: `${title[language]}\n${body[language]}`,
      action: {
        label: messages.openCoach[language],
        target: { type: "checkin", tracker_id: trackerId },
      },
    })
  },
})

/** Puts a check-in about `tracker` in its owner's inbox, and queues the same as mail. */
export const deliverCheckin = async (
  context: ServerContext,
  { id, userId }: DueTracker,
  text: CheckinText,
) => {
  await notifyUser(context, {
    ...text,
    userId,
    kind: "checkin",
    target: { type: "checkin", tracker_id: id },
  })
  await enqueueTask(context, mailCheckinTask, {
    ...text,
    mailId: randomUUID(),
    userId,
    trackerId: id,
  })
}
