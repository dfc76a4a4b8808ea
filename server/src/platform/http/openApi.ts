import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi"
import { API_PREFIX, endpoints, errorBodySchema, type Endpoint } from "@sekka/contract"
import { z } from "zod"

const describeJson = (schema: z.ZodType) => ({ content: { "application/json": { schema } } })

const describeRequestBody = ({ body, fileField }: Endpoint) => {
  if (!fileField) return body && describeJson(body)
  const fileSchema = z.object({ [fileField]: z.string().meta({ format: "binary" }) })
  return {
    content: { "multipart/form-data": { schema: body ? fileSchema.and(body) : fileSchema } },
  }
}

const describeEndpoint = (name: string, endpoint: Endpoint): RouteConfig => ({
  operationId: name,
  method: endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>,
  path: endpoint.path.replace(/:(\w+)/g, "{$1}"),
  summary: endpoint.summary,
  security: endpoint.access === "public" ? [] : [{ bearer: [] }],
  request: { params: endpoint.params, query: endpoint.query, body: describeRequestBody(endpoint) },
  responses: {
    200: { description: "Success", ...describeJson(endpoint.output) },
    default: { description: "A refusal, in the user's language", ...describeJson(errorBodySchema) },
  },
})

export const createOpenApiDocument = (publicUrl: string) =>
  new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "bearer",
      component: { type: "http", scheme: "bearer" },
    },
    ...Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => ({
      type: "route" as const,
      route: describeEndpoint(name, endpoint),
    })),
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Sekka API", version: "1" },
    servers: [{ url: publicUrl + API_PREFIX }],
  })
