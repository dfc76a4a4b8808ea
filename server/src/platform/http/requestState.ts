import { languageSchema, type Language } from "@sekka/contract"
import type { Request } from "express"
import { z } from "zod"
import type { Session } from "#features/accounts/sessions.ts"

declare module "express-serve-static-core" {
  interface Locals {
    session?: Session
    /** The matched path pattern. Logs use it because real URLs hold search text. */
    routePath?: string
  }
}

const bodyLanguageSchema = z.object({ lang: languageSchema })

export const readBearerToken = (request: Request) =>
  request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]

/** The app names its language exactly in Accept-Language; other clients get the account's. */
export const resolveLanguage = (request: Request, session?: Session): Language =>
  languageSchema.safeParse(request.headers["accept-language"]).data ??
  session?.user.lang ??
  bodyLanguageSchema.safeParse(request.body).data?.lang ??
  (request.acceptsLanguages("en", "ar") === "ar" ? "ar" : "en")
