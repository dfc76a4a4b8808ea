import type { Language } from "@sekka/contract"

interface PastDealTexts {
  inquiry: (serviceName: string) => string
  reply: string
  /** Comments that suit any trade, by number of stars. */
  comments: Record<number, string[]>
}

export const PAST_DEAL_TEXTS: Record<Language, PastDealTexts> = {
  en: {
    inquiry: (serviceName) => `Hi, I'd like to ask about “${serviceName}”. Are you free this week?`,
    reply: "Hi! Yes, I can start tomorrow. I'll send you the terms.",
    comments: {
      5: [
        "Understood what I wanted from the first message and finished a day early.",
        "Clear about the price from the start, with no surprises at the end.",
        "Patient with all my changes. I've already booked the next job.",
        "",
        "Better than the company I used before, at half the price.",
      ],
      4: [
        "Very good work. It took a day longer than we agreed, but I was told in time.",
        "Happy with the result. Replies were a little slow at the weekend.",
      ],
      3: ["The job got done, but I had to follow up more than once."],
    },
  },
  ar: {
    inquiry: (serviceName) => `أهلاً، ممكن أسأل عن «${serviceName}»؟ في وقت الأسبوع ده؟`,
    reply: "أهلاً بحضرتك! أيوه، ممكن نبدأ من بكرة. هبعت الاتفاق حالاً.",
    comments: {
      5: [
        "شغل نضيف وتسليم قبل الميعاد. أكيد مش آخر مرة.",
        "ذوق في التعامل وصبر على كل تعديل طلبته.",
        "النتيجة طلعت أحسن من اللي في دماغي، وكل اللي شافها سأل مين اللي عملها.",
        "السعر اللي اتفقنا عليه هو اللي اتدفع، من غير أي مفاجآت.",
        "رد سريع وفهم للمطلوب من أول رسالة.",
        "التزام بالمواعيد واهتمام بأصغر تفصيلة.",
        "",
      ],
      4: [
        "الشغل حلو جداً. اتأخر يوم بس كان عندي خبر قبلها.",
        "تجربة كويسة والنتيجة عجبتني، احتاجت تعديل واحد زيادة.",
      ],
      3: ["الشغل خلص، بس الميعاد اتأجل مرتين."],
    },
  },
}
