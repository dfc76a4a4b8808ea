import { isEmailIdentifier, type NotificationTarget } from "@sekka/contract"
import { and, eq } from "drizzle-orm"
import { listIdentifiers } from "#features/accounts/identities.ts"
import { users, type UserRow } from "#features/accounts/tables.ts"
import { isActiveUser } from "#features/blocks/visibility.ts"
import type { ServerContext } from "#platform/context.ts"
import { messages, topicMessages } from "../messages.ts"
import { isQuietHour } from "../quietHours.ts"
import { COLORS, renderDocument, renderLinkButton } from "./layout.ts"
import { createOpenUrl, createUnsubscribeUrl, TOPIC_SWITCHES, type MailTopic } from "./links.ts"
import { markup, type Markup } from "./markup.ts"

interface MailRecipient {
  user: UserRow
  address: string
  topic: MailTopic
}

export interface TopicMail {
  /** Becomes the Message-ID, by which mail readers drop the copy that a retried task sends. */
  key: string
  subject: string
  preview: string
  content: Markup
  /** `content` as plain text. */
  text: string
  action: { label: string; target: NotificationTarget }
}

/** Returns null unless the user may be mailed now. Consent can change while a task is queued. */
export const findMailRecipient = async (
  context: ServerContext,
  userId: string,
  topic: MailTopic,
): Promise<MailRecipient | null> => {
  if (isQuietHour(context.clock.now())) return null
  const [user] = await context.db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), eq(users[TOPIC_SWITCHES[topic]], true), isActiveUser(userId)))
  if (!user) return null
  const address = (await listIdentifiers(context, userId)).findLast(isEmailIdentifier)
  return address ? { user, address, topic } : null
}

export const sendTopicMail = (
  context: ServerContext,
  { user, address, topic }: MailRecipient,
  { key, subject, preview, content, text, action }: TopicMail,
) => {
  const language = user.lang
  const actionUrl = createOpenUrl(context, action.target)
  const unsubscribeUrl = createUnsubscribeUrl(context, topic, user.id)
  const consent = topicMessages[topic].consent[language]
  const unsubscribeLabel = messages.unsubscribe[language]

  return context.mail.send({
    to: address,
    subject,
    text: [
      text,
      `${action.label}: ${actionUrl}`,
      `${consent}\n${unsubscribeLabel}: ${unsubscribeUrl}`,
    ].join("\n\n"),
    html: renderDocument({
      language,
      title: subject,
      preview,
      content: markup`${content}${renderLinkButton(action.label, actionUrl)}`,
      footer: markup`${consent} <a href="${unsubscribeUrl}" style="color:${COLORS.muted}">${unsubscribeLabel}</a>`,
    }),
    headers: {
      "Message-ID": `<${topic}.${key}@${new URL(context.settings.publicUrl).hostname}>`,
      "List-Unsubscribe": `<${unsubscribeUrl}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
      "Auto-Submitted": "auto-generated",
      "Content-Language": language,
    },
  })
}
