import type { Request, Response } from "express"
import type { Logger } from "pino"
import { pinoHttp } from "pino-http"

/** Logs the method, route pattern, status and user id. URLs, headers and bodies are private. */
export const createRequestLogger = (logger: Logger) =>
  pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method }: Request) => ({ method }),
      res: ({ statusCode, locals }: Response) => ({
        statusCode,
        route: locals.routePath,
        userId: locals.session?.user.id,
      }),
      err: () => undefined,
    },
  })
