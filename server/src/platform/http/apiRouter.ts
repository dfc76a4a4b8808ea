import type { Endpoint } from "@sekka/contract"
import { Router, type Request, type RequestHandler, type Response } from "express"
import { assertAccess, authorizeSession } from "#features/accounts/authorization.ts"
import type { ServerContext } from "../context.ts"
import { NotFoundError, parseInput } from "./apiErrors.ts"
import { readJsonBody, readMultipartBody } from "./requestBody.ts"
import { readBearerToken, resolveLanguage } from "./requestState.ts"
import type { Route } from "./route.ts"

const ROUTER_METHODS = {
  GET: "get",
  POST: "post",
  PUT: "put",
  PATCH: "patch",
  DELETE: "delete",
} as const

const authorizeRequest = async (
  context: ServerContext,
  { access, method }: Endpoint,
  request: Request,
  response: Response,
) => {
  if (access === "public") return undefined
  const session = await authorizeSession(context, readBearerToken(request), "session")
  // Stored before the access check, so that a refusal is in the account's language.
  response.locals.session = session
  assertAccess(session.user, access)
  if (method !== "GET") await context.rateLimiter.consume("writes", session.user.id)
  return session
}

const readInput = async (endpoint: Endpoint, request: Request, response: Response) => {
  const params = endpoint.params?.safeParse(request.params)
  if (params?.error) throw new NotFoundError()

  let file: Buffer | undefined
  if (endpoint.fileField) file = await readMultipartBody(request, response, endpoint.fileField)
  else if (endpoint.body) await readJsonBody(request, response)

  return {
    file,
    params: params?.data,
    query: endpoint.query && parseInput(endpoint.query, request.query),
    body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
  }
}

const createRequestHandler =
  (context: ServerContext, route: Route): RequestHandler =>
  async (request, response) => {
    const { endpoint } = route
    response.locals.routePath = endpoint.path
    const session = await authorizeRequest(context, endpoint, request, response)
    const routeRequest = {
      ...(await readInput(endpoint, request, response)),
      user: session?.user,
      sessionId: session?.id,
      language: resolveLanguage(request, session),
      clientAddress: request.ip ?? "",
    }
    const output = await route.handle(context, routeRequest)
    // Parsing drops every field that the contract does not declare.
    response.set("Cache-Control", "no-store").json(endpoint.output.parse(output))
  }

const countPathParameters = ({ endpoint }: Route) => endpoint.path.split(":").length

export const createApiRouter = (context: ServerContext) => {
  const router = Router()
  // Literal paths go first, so that /jobs/pasted is not read as /jobs/:id.
  const routes = context.features
    .flatMap((feature) => feature.routes ?? [])
    .toSorted((first, second) => countPathParameters(first) - countPathParameters(second))
  for (const route of routes) {
    router[ROUTER_METHODS[route.endpoint.method]](
      route.endpoint.path,
      createRequestHandler(context, route),
    )
  }
  return router
}
