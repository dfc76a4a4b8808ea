import { randomUUID } from "node:crypto"
import { createApiClient } from "./apiClient.ts"

/** Signs in with a code from the dev server's inbox, creating the account if it is new. */
export const signIn = async ({ origin, inbox }, identifier) => {
  const visitor = createApiClient(origin)
  await visitor.call("requestSignInCode", { body: { identifier } })
  const [{ code }] = inbox.list(identifier)
  const { token, user } = await visitor.call("createSession", {
    body: { identifier, code, birth_date: "1998-04-12", lang: "en" },
  })
  return { id: user.id, identifier, token, ...createApiClient(origin, token) }
}

/** Creates an onboarded account. `changes` are fields of PATCH /me. */
export const signUp = async (
  devServer,
  { identifier = `${randomUUID()}@example.com`, ...changes } = {},
) => {
  const user = await signIn(devServer, identifier)
  await user.call("updateMe", {
    body: { name: "Nour Samir", city: "cairo", role_flags: ["seeker", "hirer"], ...changes },
  })
  return user
}
