import { TZDate } from "@date-fns/tz"
import { CAIRO_TIME_ZONE } from "@sekka/contract"
import { users } from "@sekka/server/features/accounts/tables.ts"
import { sendDueDigests } from "@sekka/server/features/digests/sending/sendDueDigests.ts"
import { jobArrivals } from "@sekka/server/features/digests/tables.ts"
import { addDays, set } from "date-fns"

/** Moves the clock to `time` (HH:mm) in Cairo, `dayOffset` calendar days from its current date. */
export const moveToCairoTime = ({ clock }, time, dayOffset = 0) => {
  const [hours, minutes] = time.split(":").map(Number)
  const day = addDays(new TZDate(clock.now(), CAIRO_TIME_ZONE), dayOffset)
  clock.moveTo(set(day, { hours, minutes, seconds: 0, milliseconds: 0 }))
}

/** Isolates a test from the users and jobs of earlier ones, and starts it at 12:00 in Cairo. */
export const resetDigestState = async (server, date = "2027-01-10") => {
  await server.context.db.update(users).set({ digestOn: false, checkinsConsent: false })
  await server.context.db.delete(jobArrivals)
  server.clock.moveTo(new Date(date))
  moveToCairoTime(server, "12:00")
}

/** Creates an account with the digest on that follows `text`. `changes` are fields of PATCH /me. */
export const signUpFollower = async (server, text = "accountant in Cairo", changes = {}) => {
  const user = await server.signUp({ digest_on: true, ...changes })
  await user.call("createSavedSearch", { body: { text } })
  return user
}

export const sendDigests = async (server) => {
  await sendDueDigests(server.context)
  await server.waitForTasks()
}

export const listNotificationsOfKind = async (user, kind) =>
  (await user.call("listNotifications")).items.filter((item) => item.kind === kind)

export const countDigests = async (user) => (await listNotificationsOfKind(user, "digest")).length

export const getLatestDigest = async (user) => {
  const [summary] = (await user.call("listDigests")).items
  return summary && user.call("getDigest", { params: { id: summary.id } })
}

/** Returns the job titles of the user's latest digest, or [] if they have had none. */
export const listDigestTitles = async (user) =>
  (await getLatestDigest(user))?.jobs.map((job) => job.title) ?? []

/** Lists the mail sent to `identifier`, newest first, without the sign-in codes. */
export const listMail = (server, { identifier }) =>
  server.inbox.list(identifier).filter((mail) => !mail.code)
