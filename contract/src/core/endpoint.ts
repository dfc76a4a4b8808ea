import type { z } from "zod"

export const API_PREFIX = "/api/v1"

/**
 * Who may call an endpoint.
 * - public: anyone.
 * - session: any signed-in account, even a suspended one or one awaiting deletion.
 * - member: a signed-in account in good standing.
 * - moderator: a member with the moderator role.
 */
export type Access = "public" | "session" | "member" | "moderator"

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  /** Relative to API_PREFIX, with `:name` segments described by `params`. */
  path: string
  summary: string
  access: Access
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  /** The field name of the single file in a multipart request. */
  fileField?: string
  output: z.ZodType
}

export const defineEndpoint = <const Definition extends Endpoint>(definition: Definition) =>
  definition

type InputPart = "params" | "query" | "body"

/** What a client sends. */
export type EndpointInput<Target extends Endpoint> = {
  -readonly [Part in InputPart & keyof Target]: z.input<Target[Part]>
}

/** What a handler receives after validation. */
export type ParsedEndpointInput<Target extends Endpoint> = {
  [Part in InputPart & keyof Target]: z.output<Target[Part]>
}

/** What a client receives. */
export type EndpointOutput<Target extends Endpoint> = z.output<Target["output"]>
