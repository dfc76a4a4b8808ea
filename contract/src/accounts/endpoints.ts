import { z } from "zod"
import { dateSchema, defineEndpoint, emptyOutputSchema, languageSchema } from "../core/index.ts"
import { identifierSchema, signInCodeSchema } from "./identifier.ts"
import { userChangesSchema, userSchema } from "./user.ts"

const verificationSchema = z.object({ identifier: identifierSchema, code: signInCodeSchema })

export const accountEndpoints = {
  requestSignInCode: defineEndpoint({
    method: "POST",
    path: "/auth/codes",
    summary: "Send a sign-in code by e-mail or SMS",
    access: "public",
    body: z.object({ identifier: identifierSchema }),
    output: z.object({ resend_after_seconds: z.int() }),
  }),
  createSession: defineEndpoint({
    method: "POST",
    path: "/auth/sessions",
    summary:
      "Sign in with a code. A new account also needs birth_date (else 422 birth_date_required)",
    access: "public",
    body: verificationSchema.extend({
      birth_date: dateSchema.optional(),
      lang: languageSchema.optional(),
    }),
    output: z.object({ token: z.string(), user: userSchema }),
  }),
  deleteSession: defineEndpoint({
    method: "DELETE",
    path: "/auth/sessions/current",
    summary: "Sign out on this device",
    access: "session",
    output: emptyOutputSchema,
  }),
  deleteAllSessions: defineEndpoint({
    method: "DELETE",
    path: "/auth/sessions",
    summary: "Sign out on every device",
    access: "session",
    output: emptyOutputSchema,
  }),
  getMe: defineEndpoint({
    method: "GET",
    path: "/me",
    summary: "Read the signed-in account",
    access: "session",
    output: userSchema,
  }),
  updateMe: defineEndpoint({
    method: "PATCH",
    path: "/me",
    summary: "Change the signed-in account",
    access: "member",
    body: userChangesSchema,
    output: userSchema,
  }),
  addIdentity: defineEndpoint({
    method: "POST",
    path: "/me/identities",
    summary: "Add an e-mail address or mobile number, verified by a code from /auth/codes",
    access: "member",
    body: verificationSchema,
    output: userSchema,
  }),
}
