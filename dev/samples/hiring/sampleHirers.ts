import type { SampleAccount } from "../../server/testLogins.ts"
import type { SamplePost } from "./samplePost.ts"

interface SampleHirer extends Omit<SampleAccount, "roleFlags"> {
  posts: SamplePost[]
}

export const SAMPLE_HIRERS: SampleHirer[] = [
  {
    identifier: "kenz.store@sekka.example",
    name: "Kenz Store",
    city: "cairo",
    lang: "en",
    posts: [
      {
        title: "Bookkeeping for an online shop",
        description: `We sell homeware online, about 150 orders a month, and last month's books need putting in order. A recent accounting graduate is welcome.

What we need:
• Record sales, returns and expenses in Excel
• Reconcile the bank and courier statements
• A one-page profit summary`,
        skills: ["bookkeeping", "accountant"],
        budgetEgp: [400, 800],
        questions: ["Have you reconciled a bank statement before?", "How many days would it take?"],
        ageHours: 3,
      },
      {
        title: "Product photos of 30 homeware pieces",
        description:
          "Cups, trays and vases on a white background, two angles each. You can shoot at our store in Maadi or take the pieces to your studio.",
        skills: ["product-photography"],
        city: "cairo",
        budgetEgp: [2000, 3500],
        questions: ["Is retouching included in your price?"],
        ageHours: 52,
      },
    ],
  },
  {
    identifier: "nagwa.sweets@sekka.example",
    name: "حلويات نجوى",
    city: "dakahlia",
    lang: "ar",
    posts: [
      {
        title: "تصميم منيو لمحل حلويات",
        description: `محتاجين منيو صفحتين لمحل حلويات شرقي في المنصورة، حوالي 40 صنف. اللوجو والصور جاهزين.

المطلوب:
• ملف جاهز للطباعة
• نسخة مناسبة للموبايل`,
        skills: ["menu-design"],
        budgetEgp: [900, 1600],
        questions: ["السعر شامل كام تعديل؟"],
        ageHours: 20,
        neededInDays: 10,
        applications: [
          {
            identifier: "mona@sekka.example",
            priceEgp: 1200,
            note: "عملت منيوهات لكافيهات ومطاعم كتير، وأقدر أسلّم أول نسخة في تلات أيام.",
            answers: ["تلات تعديلات"],
          },
        ],
      },
      {
        title: "جرد وحسابات آخر السنة لمحل في المنصورة",
        description:
          "محتاجين محاسب ييجي يومين يعمل جرد للمخزن ويراجع فواتير الموردين على Excel. مش شرط خبرة كبيرة.",
        skills: ["accountant", "bookkeeping"],
        city: "dakahlia",
        budgetEgp: [1000, 1500],
        questions: ["إيه الأيام المناسبة؟"],
        ageHours: 70,
      },
    ],
  },
  {
    identifier: "amira.clinic@sekka.example",
    name: "د. أميرة سليم",
    city: "giza",
    lang: "ar",
    posts: [
      {
        title: "موقع بسيط لعيادة أسنان",
        description:
          "موقع خمس صفحات بالعربي والإنجليزي، فيه الخدمات ومواعيد العيادة وفورم حجز. لازم يفتح بسرعة على الموبايل.",
        skills: ["website"],
        budgetEgp: [4000, 7000],
        questions: ["السعر شامل الاستضافة والدومين؟", "فيه دعم بعد التسليم لمدة قد إيه؟"],
        ageHours: 96,
      },
      {
        title: "مونتاج 8 ريلز لصفحة عيادة",
        description: "الفيديوهات متصوّرة بالموبايل، ومحتاجة قص وكتابة الكلام على الشاشة.",
        skills: ["reels-editing"],
        budgetEgp: [1600, 2800],
        questions: [],
        ageHours: 9,
      },
    ],
  },
]
