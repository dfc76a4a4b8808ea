import type { LocalizedText } from "@sekka/contract"
import { composeLetter, getEmployerName, referToJob } from "./letter.ts"
import type { PlanBrief, StageDates, StepContent } from "./planBrief.ts"
import { describeLikelyQuestions } from "./waitingSteps.ts"

export const writeResearchStep = (brief: PlanBrief): StepContent => {
  const employer = getEmployerName(brief)
  return {
    kind: "research",
    text: employer
      ? { en: `Read about ${employer}`, ar: `اقرا عن ${employer}` }
      : { en: "Ask for the company's name and read about it", ar: "اسأل عن اسم الشركة واقرا عنها" },
    detail: {
      en: "Find out what they do and for whom, then write two questions to ask them.",
      ar: "اعرف بيقدّموا إيه ولمين، واكتب سؤالين تسألهم في الآخر.",
    },
  }
}

const WEEKDAYS = {
  en: ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"],
  ar: ["الحد", "الاتنين", "التلات", "الأربع", "الخميس", "الجمعة", "السبت"],
}

const describeRehearsal = (interviewDate: string | null): LocalizedText => {
  if (!interviewDate) return { en: "Practise for the interview", ar: "اتمرّن للمقابلة" }
  const weekday = new Date(interviewDate).getUTCDay()
  return {
    en: `Practise for ${WEEKDAYS.en[weekday]}'s interview`,
    ar: `اتمرّن لمقابلة يوم ${WEEKDAYS.ar[weekday]}`,
  }
}

export const writeRehearsalStep = (brief: PlanBrief, dates: StageDates): StepContent => ({
  kind: "practice",
  text: describeRehearsal(dates.interview),
  detail: describeLikelyQuestions(brief),
})

const REMOTE_INTERVIEW_ADVICE: LocalizedText = {
  en: "Test the link, camera and sound beforehand, and keep mobile data ready in case the internet drops.",
  ar: "جرّب اللينك والكاميرا والصوت قبلها، وخلّي باقة الموبايل جاهزة لو النت قطع.",
}

const ON_SITE_INTERVIEW_ADVICE: LocalizedText = {
  en: "Check the route the night before. Take your ID and two copies of your CV, and arrive 15 minutes early.",
  ar: "شوف الطريق من الليلة اللي قبلها. خد البطاقة ونسختين من الـCV، واوصل قبل ميعادك بربع ساعة.",
}

export const writeInterviewStep = ({ job }: PlanBrief): StepContent => ({
  kind: "interview",
  text: job.remote
    ? { en: "Join the interview", ar: "ادخل المقابلة" }
    : { en: "Go to the interview", ar: "روح المقابلة" },
  detail: job.remote ? REMOTE_INTERVIEW_ADVICE : ON_SITE_INTERVIEW_ADVICE,
})

export const writeThankYouStep = (brief: PlanBrief): StepContent => {
  const job = referToJob(brief)
  return {
    kind: "thank_you",
    text: { en: "Send a thank-you note", ar: "ابعت رسالة شكر" },
    detail: {
      en: "Add one thing you talked about, so that they remember you.",
      ar: "زوّد حاجة واحدة اتكلمتوا فيها عشان يفتكروك.",
    },
    draft: composeLetter(brief, [
      {
        en: `It was good to talk with you about ${job.en}. I'm even more interested now, and I look forward to the next step.`,
        ar: `اتشرفت بمقابلتكم بخصوص ${job.ar}. اهتمامي بالفرصة زاد بعد كلامنا، وفي انتظار الخطوة الجاية.`,
      },
    ]),
  }
}

export const writeResultStep = (brief: PlanBrief): StepContent => {
  const job = referToJob(brief)
  return {
    kind: "follow_up",
    text: { en: "Ask about their decision", ar: "اسأل عن قرارهم" },
    detail: {
      en: "If they gave you a date, wait for it. Keep applying elsewhere meanwhile.",
      ar: "لو قالوا ميعاد استناه. وكمّل تقديم في أماكن تانية لحد ما يردوا.",
    },
    draft: composeLetter(brief, [
      {
        en: `I'm following up on our conversation about ${job.en}. Do you know yet when you will decide?`,
        ar: `بتابع مع حضراتكم بعد كلامنا بخصوص ${job.ar}. ممكن أعرف القرار متوقع إمتى؟`,
      },
    ]),
  }
}
