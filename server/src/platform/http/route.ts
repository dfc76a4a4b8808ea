import type { Endpoint, Language, ParsedEndpointInput } from "@sekka/contract"
import type { z } from "zod"
import type { UserRow } from "#features/accounts/tables.ts"
import type { ServerContext } from "../context.ts"

interface CommonRequest {
  language: Language
  clientAddress: string
}

type RouteRequest<Target extends Endpoint> = CommonRequest &
  ParsedEndpointInput<Target> &
  (Target["access"] extends "public" ? unknown : { user: UserRow; sessionId: string }) &
  (Target extends { fileField: string } ? { file: Buffer } : unknown)

type RouteHandler<Target extends Endpoint> = (
  context: ServerContext,
  request: RouteRequest<Target>,
) => z.input<Target["output"]> | Promise<z.input<Target["output"]>>

export interface Route {
  endpoint: Endpoint
  handle(context: ServerContext, request: CommonRequest): unknown
}

/** Pairs an endpoint with its handler, which runs after access and input have been checked. */
export const defineRoute = <Target extends Endpoint>(
  endpoint: Target,
  handle: RouteHandler<Target>,
): Route => ({ endpoint, handle })
