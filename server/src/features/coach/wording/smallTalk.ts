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
    ar: "التدوير على شغل بيتعب بجد، وإحساسك ده مش معناه إنك فشلت. اتكلم مع حد قريب منك، هتفرق. والنهارده كفاية خطوة واحدة صغيرة، وأنا معاك فيها.",
  },
  cost: {
    en: "Sekka is free, and takes no cut of your pay. Anyone who asks you for a fee is not us.",
    ar: "سِكّة ببلاش ومش بتاخد أي عمولة. وأي حد يطلب منك رسوم يبقى مش تبعنا.",
  },
  abroad: {
    en: "I only show work you can do from Egypt, which includes remote jobs with foreign firms. For a move abroad, use a licensed agency and never pay for a visa up front.",
    ar: "أنا بعرض بس الشغل اللي ينفع من مصر، ومنه شغل من البيت مع شركات بره. لو هتسافر، روح لشركة إلحاق عمالة مرخّصة، وما تدفعش حاجة مقدّم عشان تأشيرة.",
  },
  unsupportedFilter: {
    en: "I can't filter by that. I can narrow by place, remote, level, job type and pay. Or ask about one job, like “what are the first one's hours?”",
    ar: "دي مش هعرف أفلتر بيها. أقدر أحدد بالمكان، من البيت، الخبرة، نوع الدوام والمرتب. أو اسألني عن وظيفة بعينها، زي «مواعيد الأولى إيه؟»",
  },
  hiring: {
    en: "For hiring, the assistant on the Hire side finds freelancers and drafts your post.",
    ar: "لو بتدوّر على حد يشتغل معاك، المساعد في «بوظّف» بيلاقي لك فريلانسرز وبيكتب لك الإعلان.",
  },
}

export const OUT_OF_SCOPE: LocalizedText = {
  en: "I don't have a good answer to that one. I'm good at finding jobs, planning applications, interviews, pay and CVs.",
  ar: "دي مش هعرف أفيدك فيها. شطارتي في الوظايف وخطط التقديم والمقابلات والمرتبات والـCV.",
}

export const UNVERIFIED_ANSWER: LocalizedText = {
  en: "I only show jobs that I can find on Sekka. Tell me the kind of work and I'll look for more.",
  ar: "أنا بعرض بس الوظايف اللي لاقيها فعلًا على سِكّة. قولّي نوع الشغل وأدوّر لك على أكتر.",
}
