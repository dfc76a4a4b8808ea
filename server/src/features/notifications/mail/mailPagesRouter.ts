import {
  getTargetPath,
  notificationTargetSchema,
  type Language,
  type LocalizedText,
} from "@sekka/contract"
import { eq } from "drizzle-orm"
import { Router, type Request, type Response } from "express"
import { users } from "#features/accounts/tables.ts"
import type { ServerContext } from "#platform/context.ts"
import { resolveLanguage } from "#platform/http/requestState.ts"
import { messages, topicMessages } from "../messages.ts"
import {
  renderDocument,
  renderHeading,
  renderLinkButton,
  renderParagraph,
  renderSubmitButton,
} from "./layout.ts"
import { TOPIC_SWITCHES, verifyUnsubscribeParams } from "./links.ts"
import { markup, type Markup } from "./markup.ts"

const UNSUBSCRIBE_PATH = "/unsubscribe/:topic/:userId/:signature"

interface Page {
  title: LocalizedText
  hint: LocalizedText
  action?: Markup
}

const sendPage = (response: Response, language: Language, { title, hint, action }: Page) => {
  const content = markup`${renderHeading(title[language])}${renderParagraph(hint[language])}${action ?? null}`
  response
    .set("Cache-Control", "no-store")
    .send(renderDocument({ language, title: title[language], content }))
}

const sendInvalidLinkPage = (request: Request, response: Response) =>
  sendPage(response.status(404), resolveLanguage(request), {
    title: messages.invalidLinkTitle,
    hint: messages.invalidLinkHint,
  })

/** The pages that links in mail lead to. */
export const createMailPagesRouter = (context: ServerContext) => {
  const router = Router()

  const findSubscription = async (request: Request) => {
    const params = verifyUnsubscribeParams(context, request.params)
    if (!params) return null
    const [user] = await context.db.select().from(users).where(eq(users.id, params.userId))
    return user ? { user, topic: params.topic } : null
  }

  // Mail scanners follow links, so a GET only asks.
  router.get(UNSUBSCRIBE_PATH, async (request, response, next) => {
    const subscription = await findSubscription(request)
    if (!subscription) return next()
    const { user, topic } = subscription
    const isSubscribed = user[TOPIC_SWITCHES[topic]]
    sendPage(response, user.lang, {
      title: isSubscribed ? topicMessages[topic].question : topicMessages[topic].confirmation,
      hint: messages.resubscribeHint,
      action: isSubscribed ? renderSubmitButton(messages.unsubscribe[user.lang]) : undefined,
    })
  })

  // Serves both the form above and a mail reader's one-click request (RFC 8058).
  router.post(UNSUBSCRIBE_PATH, async (request, response, next) => {
    const subscription = await findSubscription(request)
    if (!subscription) return next()
    const { user, topic } = subscription
    await context.db
      .update(users)
      .set({ [TOPIC_SWITCHES[topic]]: false })
      .where(eq(users.id, user.id))
    sendPage(response, user.lang, {
      title: topicMessages[topic].confirmation,
      hint: messages.resubscribeHint,
    })
  })

  router.get("/open", (request, response, next) => {
    const { data: target } = notificationTargetSchema.safeParse(request.query)
    if (!target) return next()
    const language = resolveLanguage(request)
    const appUrl = `sekka:/${getTargetPath(target)}`
    sendPage(response.set("Refresh", `0; url=${appUrl}`), language, {
      title: messages.openTitle,
      hint: messages.openHint,
      action: renderLinkButton(messages.openAction[language], appUrl),
    })
  })

  return router.use(["/unsubscribe", "/open"], sendInvalidLinkPage)
}
