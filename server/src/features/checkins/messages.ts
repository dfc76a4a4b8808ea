import type { LocalizedText, Stage } from "@sekka/contract"
import { formatCount } from "#platform/plurals.ts"

export interface CheckinText {
  title: LocalizedText
  body: LocalizedText
}

const describeOtherJobs = (jobCount: number) =>
  formatCount(jobCount, {
    en: { one: "1 other job", other: "# other jobs" },
    ar: { one: "وظيفة كمان", two: "وظيفتين كمان", few: "# وظايف كمان", other: "# وظيفة كمان" },
  })

export const messages = {
  afterInterview: (jobTitle: string): CheckinText => ({
    title: { en: "How did the interview go?", ar: "المقابلة كانت عاملة إيه؟" },
    body: {
      en: `Tell Coach about your interview for “${jobTitle}” and get your next step.`,
      ar: `الكوتش مستني أخبار مقابلة «${jobTitle}» عشان نحدد الخطوة الجاية.`,
    },
  }),
  beforeInterview: (jobTitle: string): CheckinText => ({
    title: { en: "Your interview is coming up", ar: "مقابلتك قرّبت" },
    body: {
      en: `Practise the likely questions for “${jobTitle}” with Coach.`,
      ar: `يلا نتمرّن مع الكوتش على أسئلة «${jobTitle}» المتوقعة.`,
    },
  }),
  idleJob: (jobTitle: string, stage: Stage): CheckinText => ({
    title:
      stage === "saved"
        ? { en: "Still interested in this one?", ar: "لسه الوظيفة دي في بالك؟" }
        : { en: "Any news?", ar: "فيه أي جديد؟" },
    body: {
      en: `It's been a few days since “${jobTitle}” last moved. Pick up where you left off.`,
      ar: `وظيفة «${jobTitle}» واقفة بقالها كام يوم. يلا نكمّل من مكان ما وقفنا.`,
    },
  }),
  idleJobs: (jobTitle: string, otherJobCount: number): CheckinText => {
    const otherJobs = describeOtherJobs(otherJobCount)
    return {
      title: { en: "Pick up where you left off", ar: "نكمّل من مكان ما وقفنا؟" },
      body: {
        en: `“${jobTitle}” and ${otherJobs.en} are waiting for your next step.`,
        ar: `عندك «${jobTitle}» و${otherJobs.ar} مستنيين خطوتك الجاية.`,
      },
    }
  },
  openCoach: { en: "Talk to Coach", ar: "كلّم الكوتش" },
}
