import type { DealRole, NewReview } from "@sekka/contract"

export type ChatStep = { by: DealRole } & (
  | { text: string }
  | { proposal: [priceEgp: number, scope: string, deliveryDays?: number] }
  | { action: "agree" | "finish" }
  | { review: NewReview }
)

export interface SampleChat {
  /** The part of each sample login before the at sign. */
  hirer: string
  freelancer: string
  serviceName?: string
  startedHoursAgo: number
  /** Leaves the last steps unread by the other side. */
  isUnread?: boolean
  steps: ChatStep[]
}

export const SAMPLE_CHATS: SampleChat[] = [
  {
    hirer: "hany",
    freelancer: "mona",
    startedHoursAgo: 2,
    isUnread: true,
    steps: [
      { by: "hirer", text: "Hi Mona, I'm opening a café in Smouha and I love your Bonn logo." },
      { by: "hirer", text: "Can you do the logo and the menu within a week?" },
      { by: "freelancer", text: "Yes, both for 2,500. Call me on 01000000002" },
      { by: "freelancer", proposal: [2500, "Logo with 3 concepts and a 2-page menu", 6] },
    ],
  },
  {
    hirer: "hany",
    freelancer: "mariam.elshazly",
    serviceName: "تصوير أكل، 15 طبق",
    startedHoursAgo: 28,
    steps: [
      { by: "hirer", text: "مساء الخير، عايز أصور 15 صنف للمنيو الجديد. ينفع في الكافيه نفسه؟" },
      { by: "freelancer", text: "مساء النور! ينفع طبعاً، وأحسن وقت الصبح عشان النور الطبيعي." },
      { by: "freelancer", proposal: [2000, "تصوير 15 صنف في الكافيه مع التعديل", 5] },
      { by: "hirer", proposal: [1800, "تصوير 15 صنف في الكافيه مع التعديل", 5] },
      { by: "freelancer", action: "agree" },
      { by: "freelancer", text: "تمام، هكون عندك الساعة 9. جهّز الأطباق واحد ورا التاني." },
    ],
  },
  {
    hirer: "hany",
    freelancer: "rana.hamdy",
    serviceName: "إدارة صفحات لمدة شهر",
    startedHoursAgo: 75,
    steps: [
      { by: "hirer", text: "Hi Rana, how many posts does the monthly package include?" },
      { by: "freelancer", text: "12 posts and 4 reels, and I answer the comments too." },
      { by: "hirer", text: "Great. I'll come back to you once the logo is ready." },
    ],
  },
  {
    hirer: "hany",
    freelancer: "ramy.zaki",
    serviceName: "دهان أوضة",
    startedHoursAgo: 220,
    steps: [
      { by: "hirer", text: "محتاج أدهن صالة الكافيه، حوالي 40 متر." },
      { by: "freelancer", proposal: [3200, "دهان صالة 40 متر، وشين، الخامات على العميل"] },
      { by: "hirer", action: "agree" },
      { by: "freelancer", action: "finish" },
      {
        by: "freelancer",
        review: { stars: 5, comment: "راجل محترم، طلباته واضحة ودفع يوم التسليم." },
      },
    ],
  },
  {
    hirer: "dalia.samy",
    freelancer: "mona",
    serviceName: "هوية بصرية كاملة",
    startedHoursAgo: 1,
    isUnread: true,
    steps: [
      { by: "hirer", text: "أهلاً يا منى، بفتح محل ورد في رشدي الشهر الجاي." },
      { by: "hirer", text: "الهوية الكاملة فيها تصميم الشنط والكروت؟" },
    ],
  },
  {
    hirer: "essam.barakat",
    freelancer: "mona",
    serviceName: "تصميم منيو",
    startedHoursAgo: 50,
    steps: [
      { by: "hirer", text: "عايز منيو لمطعم مشويات، 4 صفحات." },
      { by: "freelancer", text: "تحت أمرك. ابعتلي الأصناف والأسعار وأنا أرتبها." },
      { by: "freelancer", proposal: [1600, "منيو 4 صفحات جاهز للطباعة، مع تعديلين", 6] },
      { by: "hirer", action: "agree" },
      { by: "hirer", text: "هبعتلك الأصناف واتساب من 010 0000 0102" },
    ],
  },
  {
    hirer: "omar",
    freelancer: "aya.mahmoud",
    serviceName: "كتابة CV بالإنجليزي",
    startedHoursAgo: 300,
    steps: [
      { by: "hirer", text: "Hi, I just graduated in accounting and need a CV in English." },
      { by: "freelancer", proposal: [350, "A one-page CV in English"] },
      { by: "hirer", action: "agree" },
      { by: "freelancer", action: "finish" },
    ],
  },
  {
    hirer: "omar",
    freelancer: "reem.anwar",
    startedHoursAgo: 100,
    steps: [
      { by: "hirer", text: "Could you help me practise English for job interviews?" },
      { by: "freelancer", proposal: [700, "4 online sessions of interview English", 14] },
      { by: "hirer", action: "agree" },
      { by: "freelancer", text: "Bring two job ads you like to the first session." },
    ],
  },
  {
    hirer: "omar",
    freelancer: "dina.wahba",
    startedHoursAgo: 30,
    steps: [
      { by: "hirer", text: "I need my graduation certificate translated. It's one page." },
      { by: "hirer", proposal: [150, "Translate a one-page certificate into English"] },
    ],
  },
  {
    hirer: "omar",
    freelancer: "ahmed.elgamal",
    startedHoursAgo: 6,
    steps: [
      { by: "hirer", text: "بتصور صور شخصية للـ CV في المنصورة؟" },
      {
        by: "freelancer",
        text: "أيوه، في الاستوديو بتاعي في المشاية. نص ساعة وتستلم في نفس اليوم.",
      },
    ],
  },
]
