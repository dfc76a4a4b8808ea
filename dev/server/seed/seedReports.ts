import { findUserByIdentifier } from "@sekka/server/features/accounts/identities.ts"
import { sendMessage } from "@sekka/server/features/conversations/sendMessage.ts"
import { startConversation } from "@sekka/server/features/conversations/startConversation.ts"
import { jobs } from "@sekka/server/features/jobs/tables.ts"
import { createReport } from "@sekka/server/features/moderation/createReport.ts"
import { decideReport } from "@sekka/server/features/moderation/decideReport.ts"
import { reviews } from "@sekka/server/features/reviews/tables.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { getOnlyRow } from "@sekka/server/platform/database/rows.ts"
import { requireFound } from "@sekka/server/platform/http/apiErrors.ts"
import { desc, eq, sql } from "drizzle-orm"
import { noop } from "es-toolkit"
import { createSampleAccount } from "./sampleAccounts.ts"
import { rewindContext, type Seeder } from "./seeder.ts"

const SCAM_CHAT = [
  ["hirer", "عندي تصوير 200 منتج لشركة كبيرة، والميزانية 40 ألف."],
  ["freelancer", "تمام جدًا. التصوير هيبقى فين وإمتى؟"],
  ["hirer", "الأول لازم تحوّلي 750 جنيه رسوم تسجيل موردين، وبترجع مع أول دفعة."],
  ["freelancer", "أنا مش بدفع عشان أشتغل."],
  ["hirer", "العرض لحد النهارده بس. حوّلي دلوقتي وإلا هيروح لغيرك."],
] as const

const getUserId = async (context: ServerContext, login: string) =>
  requireFound(await findUserByIdentifier(context, `${login}@sekka.example`)).id

/** An overdue report about a hirer who has been warned before. */
const seedChatReport = async (context: ServerContext, moderatorId: string) => {
  const freelancerId = await getUserId(context, "mariam.elshazly")
  const { id: hirerId } = await createSampleAccount(context, {
    identifier: "sherif.trading@sekka.example",
    name: "شريف للتوريدات",
    city: "giza",
    lang: "ar",
    roleFlags: ["hirer"],
  })

  const earlierReport = await createReport(
    rewindContext(context, { days: 9 }),
    await getUserId(context, "karim.nabil"),
    { type: "profile", id: hirerId },
    { reason: "spam", details: "بعتلي نفس العرض خمس مرات في يوم واحد." },
  )
  await decideReport(
    rewindContext(context, { days: 8, hours: 20 }),
    { moderatorId, reportId: earlierReport.id },
    { action: "warn", note: "تكرار نفس الرسالة لناس ما ردّتش ممنوع.", with_take_down: false },
  )

  const conversationId = await startConversation(context, { hirerId, freelancerId })
  for (const [index, [role, body]] of SCAM_CHAT.entries()) {
    const pastContext = rewindContext(context, { hours: 27, minutes: -3 * index })
    const senderId = role === "hirer" ? hirerId : freelancerId
    await sendMessage(pastContext, senderId, { conversation_id: conversationId, body })
  }
  await createReport(
    rewindContext(context, { hours: 26 }),
    freelancerId,
    { type: "chat", id: conversationId },
    { reason: "scam", details: "طالب فلوس قبل ما يديني الشغل، وبيضغط عليا أحوّل النهارده." },
  )
}

const seedJobReport = async (context: ServerContext, reporterId: string) => {
  const rows = await context.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(eq(jobs.source, "external"))
    .orderBy(desc(sql`jsonb_array_length(${jobs.scamSigns})`), jobs.externalRef)
    .limit(1)
  await createReport(
    rewindContext(context, { hours: 21 }),
    reporterId,
    { type: "job", id: getOnlyRow(rows).id },
    { reason: "scam", details: "I called them and they asked for a fee before any interview." },
  )
}

const seedProfileReport = async (context: ServerContext) =>
  createReport(
    rewindContext(context, { hours: 9 }),
    await getUserId(context, "kenz.store"),
    { type: "profile", id: await getUserId(context, "karim.nabil") },
    { reason: "fake_profile", details: "I think I've seen the second sample on another page." },
  )

const seedReviewReport = async (context: ServerContext) => {
  const review = getOnlyRow(
    await context.db
      .select()
      .from(reviews)
      .orderBy(reviews.stars, desc(sql`length(${reviews.comment})`))
      .limit(1),
  )
  await createReport(
    rewindContext(context, { hours: 2 }),
    review.subjectId,
    { type: "review", id: review.id },
    { reason: "misleading", details: "التقييم ده مش بيوصف اللي حصل. سلّمت كل اللي اتفقنا عليه." },
  )
}

export const seedReports: Seeder = async (outerContext, { moderator, seeker }) => {
  // No client is connected yet, so socket events are dropped.
  const context = { ...outerContext, afterCommit: noop }
  await seedChatReport(context, moderator.id)
  await seedJobReport(context, seeker.id)
  await seedProfileReport(context)
  await seedReviewReport(context)
}
