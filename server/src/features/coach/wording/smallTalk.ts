import type { LocalizedText } from "@sekka/contract"
import type { SmallTalkTopic } from "../turn.ts"

export const SMALL_TALK: Record<SmallTalkTopic, LocalizedText> = {
  greeting: {
    en: "Hello, good to see you. What work are you looking for?",
    ar: "أهلًا وسهلًا، الدنيا نوّرت. ندوّر على شغل إيه؟",
  },
  thanks: { en: "Any time. What shall we do next?", ar: "تحت أمرك. نعمل إيه بعد كده؟" },
  farewell: {
    en: "Good luck! We'll pick up right here next time.",
    ar: "بالتوفيق! المرة الجاية نكمّل من هنا.",
  },
  capabilities: {
    en: "I'm Sekka's automated coach. I find real jobs, plan each application with you, practise interviews, and answer questions on pay, CVs and papers. Applying is always your own tap.",
    ar: "أنا كوتش سِكّة الآلي. بلاقي لك وظايف حقيقية، وبعمل معاك خطة لكل تقديم، وبمرّنك على المقابلات، وبرد على أسئلة المرتبات والـCV والورق. والتقديم نفسه دايمًا بإيدك.",
  },
  discouraged: {
    en: "Looking for work is tiring, and feeling this way doesn't mean you're failing. Talk to someone close to you about it. For today, one small step is enough, and I'll take it with you.",
    ar: "التدوير على شغل بيتعب بجد، والإحساس ده مش معناه فشل. الكلام مع حد قريب منك بيفرق. والنهارده خطوة واحدة صغيرة كفاية، وأنا معاك فيها.",
  },
  hiring: {
    en: "For hiring, the assistant on the Hire side finds freelancers and drafts your post.",
    ar: "للتوظيف، المساعد في «بوظّف» بيلاقي لك فريلانسرز وبيكتب لك الإعلان.",
  },
}

export const OUT_OF_SCOPE: LocalizedText = {
  en: "I can't help with that one. I'm good at finding jobs, planning applications, interviews, pay and CVs.",
  ar: "دي مش هعرف أفيدك فيها. شطارتي في الوظايف وخطط التقديم والمقابلات والمرتبات والـCV.",
}

export const UNVERIFIED_ANSWER: LocalizedText = {
  en: "I only show jobs that I can find on Sekka. Tell me the kind of work and I'll look for more.",
  ar: "أنا بعرض بس الوظايف اللي لاقيها فعلًا على سِكّة. قولّي نوع الشغل وأدوّر لك على أكتر.",
}
