import { identifierSchema } from "@sekka/contract"
import { findUserByIdentifier } from "@sekka/server/features/accounts/identities.ts"
import { createSession } from "@sekka/server/features/accounts/sessions.ts"
import { presentUser } from "@sekka/server/features/accounts/users.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { parseInput, requireFound } from "@sekka/server/platform/http/apiErrors.ts"
import { createErrorHandler } from "@sekka/server/platform/http/errorHandler.ts"
import { json, Router } from "express"
import { z } from "zod"
import { DEV_ACTIONS } from "./actions/index.ts"
import { runSweeps } from "./backgroundWork.ts"
import type { Inbox } from "./inbox.ts"
import type { MovableClock } from "./movableClock.ts"
import { findSamplePage } from "./sampleSites/samplePages.ts"
import { TEST_LOGINS } from "./testLogins.ts"

const inboxQuerySchema = z.object({ to: identifierSchema.optional() })
const clockBodySchema = z.object({ now: z.coerce.date() })
const samplePageQuerySchema = z.object({ url: z.url() })
const loginBodySchema = z.object({ identifier: identifierSchema })

/** The routes under /dev that the preview's tools and the journeys use. */
export const createDevRouter = (context: ServerContext, inbox: Inbox, clock: MovableClock) => {
  const router = Router().use(json())

  router.get("/inbox.json", (request, response) => {
    const { to } = parseInput(inboxQuerySchema, { to: request.query.to || undefined })
    response.json({ items: inbox.list(to) })
  })

  router.get("/clock", (_request, response) => void response.json({ now: clock.now() }))

  router.post("/clock", async (request, response) => {
    clock.moveTo(parseInput(clockBodySchema, request.body).now)
    await runSweeps(context)
    response.json({ now: clock.now() })
  })

  router.get(
    "/logins",
    (_request, response) => void response.json({ items: Object.values(TEST_LOGINS) }),
  )

  router.post("/logins", async (request, response) => {
    const { identifier } = parseInput(loginBodySchema, request.body)
    const user = requireFound(await findUserByIdentifier(context, identifier))
    response.json({
      token: await createSession(context, user.id),
      user: await presentUser(context, user),
    })
  })

  router.get("/actions", (_request, response) => void response.json({ items: DEV_ACTIONS }))

  router.post("/actions/:id", async (request, response) => {
    const action = requireFound(DEV_ACTIONS.find(({ id }) => id === request.params.id))
    response.json({ message: await action.run(context, clock) })
  })

  router.get("/sample-page", async (request, response) => {
    const { url } = parseInput(samplePageQuerySchema, request.query)
    response.send(requireFound(await findSamplePage(new URL(url))))
  })

  return router.use(createErrorHandler(context))
}
