import type { CommonQuestion } from "./commonQuestion.ts"

/** Remarks on results that need one more detail before the search can change. */
export const SEARCH_QUESTIONS: CommonQuestion[] = [
  {
    phrases: `too far, far away, far from me, closer, بعيد, بعاد, اقرب, قريب مني`,
    answer: {
      en: "Which area is easy for you to reach? Name it and I'll put the nearest jobs first, or say “remote”.",
      ar: "أنهي منطقة سهلة عليك؟ قولّي اسمها وأجيب لك الأقرب الأول، أو قول «من البيت».",
    },
  },
  {
    phrases: `pays more, pays better, higher pay, higher salary, better pay, better salary,
      salaries are low, مرتب اعلي, مرتب احسن, مرتب اكبر, فلوس اكتر, المرتبات قليله, المرتبات ضعيفه`,
    answer: {
      en: "What's the least you'd take a month? Say “over 10k”, for example, and I'll drop the ads that state less.",
      ar: "أقل مرتب يناسبك كام؟ قول مثلًا «فوق 10 آلاف»، وأنا أشيل الإعلانات اللي كاتبة أقل.",
    },
  },
  {
    phrases: `still open, still available, still hiring, لسه مفتوح, لسه متاح, لسه موجود, اتقفلت`,
    answer: {
      en: "I only show ads that were open when I last checked. Employers sometimes fill a job before taking its ad down, so the sooner you apply the better.",
      ar: "أنا بعرض بس الإعلانات اللي كانت مفتوحة آخر مرة راجعتها. وساعات الوظيفة بتتاخد قبل ما الإعلان يتشال، فالتقديم بدري أضمن.",
    },
  },
]
