import { describe, expect, it } from "vitest"
import { listSkillQuestions } from "../questions/postingQuestions.ts"
import { GENERAL_QUESTIONS, listTradeQuestions } from "../questions/questionBank.ts"
import { reviewAnswers } from "./reviewAnswers.ts"

const reviewAnswer = (question, answer, language = "en") =>
  reviewAnswers([question], [answer], language, language)[0]

const STRONG_ANSWERS = {
  "accounting-finance": {
    en: "First I compare the statement with the ledger line by line, because most gaps are timing. Then I list outstanding cheques and bank fees and post the entries. During my internship I found a duplicated deposit this way.",
    ar: "الأول بطابق كشف البنك مع الدفاتر سطر بسطر، عشان أغلب الفروق بتبقى توقيت. بعدين بطلّع الشيكات المعلقة ومصاريف البنك وأعمل قيود التسوية. مرة في التدريب لقيت إيداع متسجل مرتين.",
  },
  "customer-service": {
    en: "First I let the customer finish and listen calmly, because people need to feel heard. Then I apologise, repeat the issue back and offer a solution with a time. Last month I kept an angry caller from cancelling that way.",
    ar: "الأول بسيب العميل يخلص كلامه وبسمع بهدوء، عشان يحس إني فاهمه. بعدين بعتذر وبأكد المشكلة وبقوله الحل هياخد قد إيه، وبتابع معاه. مرة عميل كان هيلغي الاشتراك وكمّل معانا.",
  },
  design: {
    en: "I start by asking the client about their audience and goal, because the brief decides everything. Then I research competitors, sketch three concepts, collect feedback and deliver the final files. Last year I did this for a bakery.",
    ar: "الأول بسأل العميل عن جمهوره وهدفه، عشان البريف هو الأساس. بعدين بعمل بحث واسكتشات وبعرض تلات أفكار، وبعد التعديلات بسلّم الملفات النهائية. السنة اللي فاتت عملت كده لمخبز.",
  },
}

const WEAK_ANSWERS = {
  vague: {
    en: "I am a hard worker and I always do my best, so I can handle anything that comes.",
    ar: "أنا مجتهد جدًا وبعمل اللي عليا دايمًا، وإن شاء الله هتصرف في أي حاجة تقابلني.",
  },
  off_topic: {
    en: "Last year I disagreed with a colleague about the rota. I spoke to him privately, heard his opinion and we agreed a compromise. As a result the conflict ended.",
    ar: "السنة اللي فاتت اختلفت مع زميل على جدول الأجازات. اتكلمنا وعرفت رأيه واتفقنا على حل وسط، والنتيجة إن الخلاف انتهى.",
  },
  unreadable: { en: "asdf jkhkj qwerty zzxcv lkjlkj", ar: "شسيب سيبل ضصثق بيسش ثقفغ" },
  unanswered: { en: "I don't know", ar: "مش عارفة والله" },
}

describe.each(
  Object.keys(STRONG_ANSWERS).flatMap((trade) => [
    [trade, "en"],
    [trade, "ar"],
  ]),
)("a %s question in %s", (trade, language) => {
  const [question] = listTradeQuestions(trade)
  const strongAnswer = STRONG_ANSWERS[trade][language]

  it("rates a strong answer as strong", () => {
    expect(reviewAnswer(question, strongAnswer, language).verdict).toBe("strong")
  })

  it("quotes the answer in every strength", () => {
    const quotes = reviewAnswer(question, strongAnswer, language).strengths.map(
      (strength) => /[“«]…?(.+?)…?[”»]/.exec(strength)[1],
    )
    expect(quotes.filter((quote) => strongAnswer.includes(quote))).toHaveLength(4)
  })

  it.each(Object.keys(WEAK_ANSWERS))("rates an answer as %s and gives it no praise", (verdict) => {
    expect(reviewAnswer(question, WEAK_ANSWERS[verdict][language], language)).toMatchObject({
      verdict,
      strengths: [],
    })
  })
})

describe("a story", () => {
  const disagreement = GENERAL_QUESTIONS.behavior.find(({ text }) =>
    text.en.includes("disagreement"),
  )

  it.each(["en", "ar"])(
    "that is off topic elsewhere is strong for its own question, in %s",
    (language) => {
      expect(reviewAnswer(disagreement, WEAK_ANSWERS.off_topic[language], language).verdict).toBe(
        "strong",
      )
    },
  )

  it("is understood in Franco", () => {
    const answer =
      "marra e5talaft ma3 zemeel 3ala el gadwal, ana kallemt el modeer w seme3t ra2yo w etafa2na 3ala 7al wasat, w el nateega en el 5elaf 5eles"
    expect(reviewAnswer(disagreement, answer, "ar").strengths).not.toEqual([])
  })

  it("without an ending is asked for its result", () => {
    const answer =
      "During my internship I built an Excel sheet with pivot tables for the monthly supplier report."
    expect(reviewAnswer(listSkillQuestions("excel")[0], answer)).toMatchObject({
      verdict: "fair",
      improve: [expect.stringContaining("End with the result")],
    })
  })

  it("that only repeats the question earns no praise", () => {
    expect(reviewAnswer(disagreement, disagreement.text.en).strengths).toEqual([])
  })
})

describe("a good answer in the candidate's own words", () => {
  const [weakness, salary] = GENERAL_QUESTIONS.closing

  it.each([
    ["Between 20 and 25 thousand.", salary],
    ["الانجليزي بتاعي مش قوي في الكلام، وعشان كده مشترك في كورس بقالي تلات شهور", weakness],
    [
      "هقوله معرفش بصراحة بس هسأل وارجع لحضرتك خلال ساعة",
      listTradeQuestions("customer-service")[1],
    ],
    [
      "كان عندنا جرد ٣٠٠٠ صنف، عملت شيت بمعادلات يطلع الفرق لوحده ووفرنا يومين شغل",
      listSkillQuestions("excel")[0],
    ],
    [
      "bakalem el zeboon a2olo hat2akhar 2ad eh w ashoof taree2 tany 3al maps",
      listTradeQuestions("transport")[1],
    ],
  ])("is praised: %s", (answer, question) => {
    expect(reviewAnswer(question, answer).strengths).not.toEqual([])
  })

  it("is not called off topic for lacking the expected words", () => {
    const answer =
      "I show three other brands and ask which feels closer, and that usually gets them talking."
    expect(reviewAnswer(listTradeQuestions("design")[1], answer).verdict).toBe("unrated")
  })
})

describe("a bad answer that has the question's words", () => {
  it.each([
    [
      "I have never used SQL in my life, not even once, sorry about that.",
      listSkillQuestions("sql")[0],
    ],
    [
      "هزعقله زي ما بيزعق واقفل السكة في وشه عشان دي مش غلطتي",
      listTradeQuestions("customer-service")[0],
    ],
    [
      "The price is high because the price is high and the customer should pay the price.",
      listTradeQuestions("sales")[0],
    ],
  ])("earns no praise: %s", (answer, question) => {
    expect(reviewAnswer(question, answer).strengths).toEqual([])
  })
})

it("praises one story only once, however many questions it is given to", () => {
  const questions = GENERAL_QUESTIONS.behavior
  const story =
    "Last year I made a mistake under a tight deadline. I told my manager, worked overtime and corrected the error, and in the end we finished on time."
  const feedback = reviewAnswers(
    questions,
    questions.map(() => story),
    "en",
    "en",
  )

  expect(feedback.filter(({ strengths }) => strengths.length > 0)).toHaveLength(1)
})
