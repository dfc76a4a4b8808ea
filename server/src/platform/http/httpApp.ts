import { parse as parseQueryString } from "node:querystring"
import { API_PREFIX } from "@sekka/contract"
import compression from "compression"
import { sql } from "drizzle-orm"
import { once, pickBy } from "es-toolkit"
import express from "express"
import helmet from "helmet"
import type { ServerContext } from "../context.ts"
import { NotFoundError } from "./apiErrors.ts"
import { createApiRouter } from "./apiRouter.ts"
import { createErrorHandler } from "./errorHandler.ts"
import { createOpenApiDocument } from "./openApi.ts"
import { createRequestLogger } from "./requestLogger.ts"

/** An empty parameter, as in `?city=`, counts as absent. PostgreSQL cannot store NUL. */
const parseQuery = (query: string | null) =>
  pickBy({ ...parseQueryString(query?.replace(/%00/g, "%20") ?? "") }, Boolean)

export const createHttpApp = (context: ServerContext) => {
  const app = express()
  app.set("trust proxy", context.settings.trustedProxyCount)
  app.set("query parser", parseQuery)
  app.disable("etag")
  app.use(createRequestLogger(context.logger), helmet(), compression())

  app.get("/health", async (_request, response) => {
    try {
      await context.db.execute(sql`select 1`)
      response.json({ status: "ok" })
    } catch {
      response.status(503).json({ status: "database_unreachable" })
    }
  })

  const getOpenApiDocument = once(() => createOpenApiDocument(context.settings.publicUrl))
  app.get(
    `${API_PREFIX}/openapi.json`,
    (_request, response) => void response.json(getOpenApiDocument()),
  )

  app.use(API_PREFIX, createApiRouter(context))
  for (const { createRouter } of context.features) {
    if (createRouter) app.use(createRouter(context))
  }
  app.use((_request, _response, next) => next(new NotFoundError()))
  app.use(createErrorHandler(context))
  return app
}
