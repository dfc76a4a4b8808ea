import { mergeAboutMe, type AboutMe } from "@sekka/contract"
import { lockUser } from "#features/accounts/users.ts"
import { refreshUnsentPlans } from "#features/plans/syncPlan.ts"
import type { DataContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { loadAboutMe, storeAboutMe } from "./aboutMeRecords.ts"

const changeAboutMe = (
  outerContext: DataContext,
  userId: string,
  change: (current: AboutMe) => AboutMe,
) =>
  withTransaction(outerContext, async (context) => {
    // The About me row may not exist yet, so concurrent changes queue on the user's row.
    await lockUser(context, userId)
    const aboutMe = change(await loadAboutMe(context, userId))
    await storeAboutMe(context, userId, aboutMe)
    await refreshUnsentPlans(context, userId)
    return aboutMe
  })

export const replaceAboutMe = (context: DataContext, userId: string, aboutMe: AboutMe) =>
  changeAboutMe(context, userId, () => aboutMe)

export const addToAboutMe = (context: DataContext, userId: string, additions: AboutMe) =>
  changeAboutMe(context, userId, (current) => mergeAboutMe(current, additions))
