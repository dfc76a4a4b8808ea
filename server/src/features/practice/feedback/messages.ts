import type { LocalizedText } from "@sekka/contract"
import type { Question } from "../questions/question.ts"

export type QuotedText = (quote: string) => LocalizedText

const appendQuote =
  (en: string, ar: string): QuotedText =>
  (quote) => ({ en: `${en}: “${quote}”`, ar: `${ar}: «${quote}»` })

/** What each part of a good answer earns when present, and what to say when it is missing. */
export const CRITERIA = {
  example: {
    praise: appendQuote("You gave a real example", "ادّيت مثال حقيقي"),
    advice: {
      en: "Add one real example: where and when it happened.",
      ar: "ضيف مثال حقيقي: حصل فين وإمتى.",
    },
  },
  ownAction: {
    praise: appendQuote("Your own part is clear", "دورك انت واضح"),
    advice: {
      en: "Say what you did yourself, with “I” rather than “we”.",
      ar: "دورك مش باين. «أنا عملت» أقوى من «إحنا عملنا».",
    },
  },
  result: {
    praise: appendQuote("You said how it ended", "قلت الموضوع خلص على إيه"),
    advice: {
      en: "End with the result, with a number if you have one.",
      ar: "اختم بالنتيجة، ويا سلام لو برقم.",
    },
  },
  sequence: {
    praise: appendQuote("Your steps come in a clear order", "خطواتك مترتبة"),
    advice: {
      en: "Put it in steps: first, then, finally.",
      ar: "قسّمها خطوات: الأول، وبعدين، وفي الآخر.",
    },
  },
  reason: {
    praise: appendQuote("You gave your reason", "وضّحت السبب"),
    advice: {
      en: "Say why. A reason makes the answer yours.",
      ar: "قول ليه. السبب هو اللي بيخلّي الإجابة بتاعتك.",
    },
  },
  figure: {
    praise: appendQuote("You were concrete", "كلامك محدد"),
    advice: {
      en: "Add a concrete figure: how long, how many or how much.",
      ar: "رقم واحد هيفرق: مدة أو عدد أو مبلغ.",
    },
  },
}

export const remarks = {
  onTopic: appendQuote("You answered what was asked", "جاوبت على السؤال بالظبط"),
  unreadable: (quote: string): LocalizedText => ({
    en: `I couldn't read “${quote}” as an answer. Try again in full sentences, in Arabic or English.`,
    ar: `معرفتش أفهم «${quote}». جرّب تاني بجمل كاملة، عربي أو إنجليزي.`,
  }),
  unanswered: (quote: string): LocalizedText => ({
    en: `“${quote}” ends the conversation. Say the closest thing you do know, and how you would find out the rest.`,
    ar: `«${quote}» بتقفل الكلام. قول أقرب حاجة تعرفها، وإزاي هتوصل للباقي.`,
  }),
  offTopic: (quote: string): LocalizedText => ({
    en: `I couldn't see how “${quote}” answers this question. Name its subject in your first sentence, and stay on it.`,
    ar: `مش باين إزاي «${quote}» بترد على السؤال ده. ادخل في الموضوع من أول جملة وخلّيك فيه.`,
  }),
  vague: (quote: string): LocalizedText => ({
    en: `“${quote}” is too general: any candidate could say it.`,
    ar: `«${quote}» كلام عام، أي حد ممكن يقوله.`,
  }),
  tooShort: (quote: string): LocalizedText => ({
    en: `“${quote}” is too short to judge you by. Add two or three sentences.`,
    ar: `«${quote}» إجابة قصيرة ومش كفاية للحكم عليك. زوّد جملتين أو تلاتة.`,
  }),
  repeated: (quote: string): LocalizedText => ({
    en: `You also gave “${quote}” for another question. Each question needs its own answer.`,
    ar: `«${quote}» هي نفس إجابتك على سؤال تاني. كل سؤال محتاج إجابة خاصة بيه.`,
  }),
  unrated: (quote: string): LocalizedText => ({
    en: `I can't tell from its wording how well “${quote}” answers this question. Compare it with the outline.`,
    ar: `مش قادر أحكم من الكلام نفسه «${quote}» بترد على السؤال قد إيه. قارنها بخطوات الإجابة الأحسن.`,
  }),
  misconduct: (quote: string): LocalizedText => ({
    en: `“${quote}” would worry an interviewer. They are listening for calm and honesty.`,
    ar: `«${quote}» هتقلّق اللي بيعمل المقابلة. هو مستني يسمع منك هدوء وأمانة.`,
  }),
  nameSubject: {
    en: "Use the question's own words in your first sentence, so that the link is plain.",
    ar: "استخدم كلام السؤال نفسه في أول جملة، عشان الربط يبان.",
  },
  tooLong: {
    en: "It runs long. Cut it to what you can say in a minute and a half.",
    ar: "الإجابة طويلة. اختصرها في دقيقة ونص كلام.",
  },
  rehearse: {
    en: "Say it aloud twice, so that it sounds spoken rather than memorised.",
    ar: "قولها بصوت عالي مرتين، عشان تطلع طبيعية مش محفوظة.",
  },
}

export const OUTLINES: Record<Question["style"], LocalizedText[]> = {
  story: [
    {
      en: "Set the scene in one sentence: where, when, and what was at stake.",
      ar: "احكي الموقف في جملة: فين وإمتى وإيه اللي كان مطلوب.",
    },
    {
      en: "Give two or three things that you did yourself.",
      ar: "قول حاجتين أو تلاتة عملتهم بنفسك.",
    },
    { en: "Close with the result and what you learned.", ar: "اختم بالنتيجة واللي اتعلمته." },
  ],
  process: [
    {
      en: "Say the steps in order, with the reason for the first.",
      ar: "قول الخطوات بالترتيب، وليه بدأت بأول واحدة.",
    },
    { en: "Close with a time you did something like it.", ar: "اختم بموقف شبهه حصل معاك." },
  ],
  statement: [
    {
      en: "Back it with one fact or figure from your own experience.",
      ar: "اثبت كلامك بمعلومة أو رقم من تجربتك.",
    },
    { en: "Close by linking it to this job.", ar: "وفي الآخر اربط كلامك بالوظيفة دي." },
  ],
}
