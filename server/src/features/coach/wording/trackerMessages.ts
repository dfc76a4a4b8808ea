import type { JobOutcome, LocalizedText, Stage } from "@sekka/contract"
import { formatCount } from "#platform/plurals.ts"

export const describeDueDay = (daysAhead: number): LocalizedText => {
  if (daysAhead < 0) return { en: "overdue", ar: "متأخرة" }
  if (daysAhead === 0) return { en: "today", ar: "النهارده" }
  return formatCount(daysAhead, {
    en: { one: "tomorrow", other: "in # days" },
    ar: { one: "بكرة", two: "بعد بكرة", few: "بعد # أيام", other: "بعد # يوم" },
  })
}

export const trackerMessages = {
  nextSteps: { en: "Here's what's next:", ar: "ده اللي عليه الدور:" },
  nothingSaved: {
    en: "You haven't saved a job yet. Tell me the work you want, and we'll pick one and plan it.",
    ar: "لسه مفيش وظايف محفوظة. قولّي الشغل اللي في بالك، ونختار وظيفة ونعمل لها خطة.",
  },
  needsPlan: (job: LocalizedText): LocalizedText => ({
    en: `${job.en} has no plan yet. That's the place to start.`,
    ar: `${job.ar} لسه من غير خطة. نبدأ من هنا.`,
  }),
  allDone: {
    en: "Every step is done. While you wait, a few more applications raise your chances.",
    ar: "كل الخطوات خلصت. لحد ما يردّوا، قدّم على كام وظيفة كمان وزوّد فرصتك.",
  },
  whichJob: { en: "Which job is this about?", ar: "الكلام ده عن أنهي وظيفة؟" },
  moved: { en: "Done, My jobs is up to date.", ar: "تمام، حدّثتها في «وظايفي»." },
  archived: { en: "Archived. On to the next one.", ar: "راحت الأرشيف. يلا على اللي بعدها." },
  interviewAhead: (job: LocalizedText, day: LocalizedText): LocalizedText => ({
    en: `Your interview for ${job.en} is ${day.en}. Shall we practise the likely questions?`,
    ar: `مقابلتك ل${job.ar} ${day.ar}. نتمرّن على الأسئلة المتوقعة؟`,
  }),
}

export const CHECKIN_QUESTIONS: Record<Stage, (job: LocalizedText) => LocalizedText> = {
  saved: (job) => ({
    en: `You saved ${job.en}. Have you applied yet?`,
    ar: `${job.ar} محفوظة عندك. قدّمت ولا لسه؟`,
  }),
  applied: (job) => ({ en: `Any news about ${job.en}?`, ar: `فيه أي جديد بخصوص ${job.ar}؟` }),
  interview: (job) => ({
    en: `How did your interview for ${job.en} go?`,
    ar: `طمّني، مقابلة ${job.ar} كانت عاملة إيه؟`,
  }),
  offer: (job) => ({
    en: `Have you decided on the offer for ${job.en}?`,
    ar: `قرّرت إيه في عرض ${job.ar}؟`,
  }),
  hired: (job) => ({
    en: `Congratulations again on ${job.en}. Need help with the paperwork?`,
    ar: `مبروك تاني على ${job.ar}. أساعدك في الورق؟`,
  }),
}

export const OUTCOME_LABELS: Record<JobOutcome, LocalizedText> = {
  not_applied: { en: "Not yet", ar: "لسه" },
  applied: { en: "I applied", ar: "قدّمت" },
  waiting: { en: "No reply yet", ar: "لسه ما ردّوش" },
  invited: { en: "I got an interview", ar: "جاتلي مقابلة" },
  postponed: { en: "It was postponed", ar: "اتأجلت" },
  went_well: { en: "It went well", ar: "كانت حلوة" },
  went_badly: { en: "Not so well", ar: "مش أوي" },
  offered: { en: "I got an offer", ar: "جالي عرض" },
  hired: { en: "I accepted", ar: "قبلت العرض" },
  rejected: { en: "They said no", ar: "اعتذروا" },
  lost_interest: { en: "Not interested", ar: "صرفت نظر" },
}

export const OUTCOME_RESPONSES: Record<JobOutcome, LocalizedText> = {
  not_applied: {
    en: "No problem. Early applications get read first, so ten minutes today is worth it.",
    ar: "ولا يهمك. اللي بيقدّم بدري بيشوفوه الأول، فعشر دقايق النهارده تفرق.",
  },
  applied: {
    en: "Well done. If there's no reply in a few working days, one short follow-up is right.",
    ar: "برافو. لو مفيش رد بعد كام يوم شغل، ابعت لهم رسالة متابعة قصيرة.",
  },
  waiting: {
    en: "That's normal: replies often take a week or two. Send one short follow-up, and keep applying meanwhile.",
    ar: "ده طبيعي، الرد ساعات بياخد أسبوع أو اتنين. ابعت رسالة متابعة قصيرة، وكمّل تقديم في أماكن تانية.",
  },
  invited: {
    en: "An interview, well done! Reread the ad and have one real example ready for each thing it asks for.",
    ar: "مقابلة، الله ينوّر! نرجع للإعلان، ونجهّز مثال حقيقي لكل حاجة طالبينها.",
  },
  postponed: {
    en: "That's more time to prepare. Put the new date in your plan and its steps will move with it.",
    ar: "كده معاك وقت زيادة تحضّر. حط الميعاد الجديد في الخطة والخطوات هتتظبط عليه.",
  },
  went_well: {
    en: "Good to hear! Send a short thank-you today, and name one thing you talked about.",
    ar: "خبر حلو! ابعت لهم رسالة شكر قصيرة النهارده، وفكّرهم بحاجة اتكلمتوا فيها.",
  },
  went_badly: {
    en: "It often feels worse than it was. Note the question that was hardest while it's fresh, and let's practise it. Send the thank-you anyway.",
    ar: "الإحساس غالبًا بيبقى أوحش من الحقيقة. اكتب أصعب سؤال قبل ما تنساه ويلا نتمرّن، وابعت رسالة الشكر برضه.",
  },
  offered: {
    en: "An offer, congratulations! Ask for it in writing, with net pay, insurance and hours, before you say yes.",
    ar: "عرض، ألف مبروك! قبل ما توافق اطلبه مكتوب، وفيه الصافي والتأمينات والمواعيد.",
  },
  hired: {
    en: "Congratulations, you made it! Keep your own signed copy of the contract.",
    ar: "ألف مبروك، وصلنا! خلّي معاك نسخة ممضية من العقد.",
  },
  rejected: {
    en: "I'm sorry, that stings. It's one firm's choice on one day, not a verdict on you. Thank them, ask what would have made you stronger, and let's find the next one.",
    ar: "معلش، عارف إنها بتضايق. ده قرار شركة واحدة مش حكم عليك. اشكرهم واسأل إيه اللي كان ناقص، ويلا نشوف اللي بعدها.",
  },
  lost_interest: {
    en: "Fair enough. Your time is better spent on jobs you want.",
    ar: "حقك. خلّي وقتك للشغل اللي يعجبك.",
  },
}

export const MOVE_LABELS: Record<Stage, LocalizedText> = {
  saved: { en: "Move to Saved", ar: "انقلها لـ«محفوظة»" },
  applied: { en: "Move to Applied", ar: "انقلها لـ«قدّمت»" },
  interview: { en: "Move to Interview", ar: "انقلها لـ«مقابلة»" },
  offer: { en: "Move to Offer", ar: "انقلها لـ«عرض»" },
  hired: { en: "Move to Hired", ar: "انقلها لـ«اتعيّنت»" },
}
