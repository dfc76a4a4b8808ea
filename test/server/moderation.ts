import { setModeratorRole } from "@sekka/server/features/moderation/moderators.ts"

export const MODERATOR_NOTE = "Asking for a fee before the work is against our rules."

export const signUpModerator = async (server) => {
  const moderator = await server.signUp({ name: "Salma Youssef" })
  await setModeratorRole(server.context, moderator.id, true)
  return moderator
}

/** Reports the record with `record.id` as an item of `type`. `fields` are those of POST /reports. */
export const reportItem = (reporter, type, record, fields = {}) =>
  reporter.call("createReport", {
    body: { item: { type, id: record.id }, reason: "scam", ...fields },
  })

export const readReport = (moderator, { id }) => moderator.call("getReport", { params: { id } })

/** Returns the Supertest request, so that a test can expect any status. */
export const requestDecision = (moderator, { id }, action, fields = {}) =>
  moderator.request("decideReport", {
    params: { id },
    body: { action, note: MODERATOR_NOTE, ...fields },
  })

export const decideReport = async (moderator, report, action, fields = {}) =>
  (await requestDecision(moderator, report, action, fields).expect(200)).body

/** Has a new moderator take `action` on a new user's report about `user`. */
export const sanctionUser = async (server, user, action) => {
  const moderator = await signUpModerator(server)
  const report = await reportItem(await server.signUp(), "profile", user)
  await decideReport(moderator, report, action)
  return { moderator, report }
}
