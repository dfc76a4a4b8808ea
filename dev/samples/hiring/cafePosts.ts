import type { SamplePost } from "./samplePost.ts"

/** The posts of the hirer among the test logins. */
export const CAFE_POSTS: SamplePost[] = [
  {
    title: "Logo for a café",
    description: `We are opening a small speciality coffee shop in Smouha and need a logo that works on the sign, the cups and Instagram. We like warm colours and simple shapes.

What we need:
• Two or three first concepts
• The name in Arabic and English
• Final files for print and screen`,
    skills: ["logo-design", "brand-identity"],
    budgetEgp: [1000, 2000],
    questions: [
      "How many concepts and revisions does your price include?",
      "When could you send the first concepts?",
    ],
    ageHours: 30,
    neededInDays: 7,
    applications: [
      {
        identifier: "mostafa.ghoneim@sekka.example",
        priceEgp: 2600,
        note: "أقدر أعمل اللوجو مع تصميم الكوبايات والأكياس في باكدج واحدة.",
        answers: ["فكرتين وتعديل واحد", "بعد عشر أيام"],
        status: "rejected",
      },
      {
        identifier: "sherif.lotfy@sekka.example",
        priceEgp: 1800,
        note: "I design simple marks that still read at the size of a coffee lid. The price includes a one-page guide to colours and fonts.",
        answers: ["Three concepts and two rounds of revisions", "In three days"],
        status: "shortlisted",
      },
      {
        identifier: "abdelrahman.elkhatib@sekka.example",
        priceEgp: 2200,
        note: "هكتب اسم الكافيه بخط عربي مرسوم مخصوص، ومعاه نسخة إنجليزي بنفس الروح.",
        answers: ["فكرتين وتلات تعديلات", "خلال أربع أيام"],
      },
      {
        identifier: "nada.elsayed@sekka.example",
        priceEgp: 700,
        note: "متحمسة جداً للمشروع ده، وهسلّم معاه كارت للكافيه من غير زيادة.",
        answers: ["تلات أفكار والتعديلات مفتوحة", "بعد يومين"],
      },
      {
        identifier: "karim.nabil@sekka.example",
        priceEgp: 1200,
        note: "I live in Alexandria and can visit the shop before I sketch. I draw every logo by hand, which suits a warm, small place.",
        answers: ["Three sketches, then two revisions", "In two days"],
      },
    ],
  },
  {
    title: "Photos of our drinks and desserts",
    description:
      "About 15 drinks and 5 desserts for the menu and delivery apps, shot at the café in Smouha one morning before we open.",
    skills: ["food-photography"],
    city: "alexandria",
    budgetEgp: [1500, 2500],
    questions: ["Do you bring your own lighting?"],
    ageHours: 28 * 24,
    applications: [
      {
        identifier: "mariam.elshazly@sekka.example",
        priceEgp: 2200,
        note: "صوّرت منيوهات كتير في إسكندرية. الصور بتتسلّم متعدّلة خلال تلات أيام.",
        answers: ["أيوه، الإضاءة والخلفيات عليّا"],
        status: "shortlisted",
      },
    ],
  },
  {
    title: "Paint the café before opening",
    description: "One room of about 60 square metres in two colours. We supply the paint.",
    skills: ["wall-painting"],
    city: "alexandria",
    budgetEgp: [3000, 4500],
    questions: [],
    ageHours: 40 * 24,
    isClosed: true,
  },
]
