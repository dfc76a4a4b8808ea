import { composeLetter, referToJob } from "./letter.ts"
import type { PlanBrief, StepContent } from "./planBrief.ts"
import { joinSentences } from "./sentences.ts"
import { joinFirstNames } from "./skillNames.ts"

const NAMED_TOPIC_COUNT = 3

export const describeLikelyQuestions = ({ askedSkills, advice }: PlanBrief) => {
  const topics = joinFirstNames(askedSkills, NAMED_TOPIC_COUNT)
  return joinSentences(
    topics && {
      en: `They are likely to ask about ${topics.en}.`,
      ar: `غالبًا هيسألوا عن ${topics.ar}.`,
    },
    advice.interview,
  )
}

export const writePracticeStep = (brief: PlanBrief): StepContent => {
  // Earlier steps have covered the first skills, so this one brings in the next.
  const [topic] = brief.askedSkills.slice(NAMED_TOPIC_COUNT)
  return {
    kind: "practice",
    text: topic
      ? {
          en: `Practise the likely questions, ${topic.en} included`,
          ar: `اتمرّن على الأسئلة المتوقعة، ومنها ${topic.ar}`,
        }
      : { en: "Practise the likely questions", ar: "اتمرّن على الأسئلة المتوقعة" },
    detail: describeLikelyQuestions(brief),
  }
}

export const writeFollowUpStep = (brief: PlanBrief): StepContent => {
  const job = referToJob(brief)
  return {
    kind: "follow_up",
    text: { en: "Follow up if there is no reply", ar: "تابع معاهم لو محدش رد" },
    detail: {
      en: "Send it in the morning, the same way you applied.",
      ar: "ابعتها الصبح، بنفس الطريقة اللي قدّمت بيها.",
    },
    draft: composeLetter(brief, [
      {
        en: `I wrote to you recently about ${job.en}, and I'm still very interested. Is there any news, or anything else I can send?`,
        ar: `بعت لحضراتكم من كام يوم بخصوص ${job.ar}، والفرصة لسه تهمني جدًا. فيه أي جديد، أو حاجة تانية أقدر أبعتها؟`,
      },
    ]),
  }
}

export const writeLastFollowUpStep = (brief: PlanBrief): StepContent => {
  const job = referToJob(brief)
  return {
    kind: "follow_up",
    text: { en: "Follow up once more, then move on", ar: "تابع مرة أخيرة وكمّل طريقك" },
    detail: {
      en: "Silence is common and says little about you. If nothing comes, archive this job and pick the next.",
      ar: "شركات كتير مش بترد، وده مش عيب فيك. لو مفيش جديد، ودّي الوظيفة الأرشيف وشوف اللي بعدها.",
    },
    draft: composeLetter(brief, [
      {
        en: `I'm checking one last time about ${job.en}. If you've chosen someone else, please keep me in mind for similar work.`,
        ar: `بتابع لآخر مرة بخصوص ${job.ar}. لو اخترتوا حد تاني، يسعدني تفتكروني في أي فرصة مشابهة.`,
      },
    ]),
  }
}
