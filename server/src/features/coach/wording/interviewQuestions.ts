import type { CommonQuestion } from "./commonQuestion.ts"

export const INTERVIEW_QUESTIONS: CommonQuestion[] = [
  {
    phrases: `i wear, to wear, dress code, how to dress, البس, اروح بايه, لبس الانترفيو,
      لبس المقابله`,
    answer: {
      en: "One step smarter than the staff dress every day: a suit or blazer for a bank, and clean, ironed, plain clothes almost anywhere else. There's no need to buy anything new.",
      ar: "خلّي لبسك أشيك بدرجة من لبس الموظفين كل يوم: بدلة أو بليزر للبنوك، ولبس سادة نضيف ومكوي لأي مكان تاني تقريبًا. ومش لازم حاجة جديدة.",
    },
    relatedTopic: "interview",
  },
  {
    phrases: `weakness, weaknesses, نقطه ضعف, نقط ضعف, نقاط ضعف, عيوبي, عيوبك, ضعفك`,
    answer: {
      en: "Name a real weakness that the job can live with, then what you're doing about it: “I used to take on too much, so now I agree priorities with my manager each week.” Skip “I'm a perfectionist”.",
      ar: "قول نقطة ضعف حقيقية ما تعطّلش الشغل، وبتعالجها إزاي: «كنت بشيل فوق طاقتي، فبقيت أتفق مع مديري على الأولويات كل أسبوع». وبلاش «عيبي إني بحب الشغل زيادة».",
    },
    relatedTopic: "interview",
  },
  {
    phrases: `about yourself, introduce myself, عن نفسك, عن نفسي, اعرف نفسي, اقدم نفسي`,
    answer: {
      en: "To introduce yourself, take one minute: what you do or studied, one thing you did that resembles this job, and why you want it. Leave out your age and family.",
      ar: "عرّف نفسك في دقيقة: شغلك أو دراستك، حاجة عملتها شبه الوظيفة دي، وليه هي بالذات. ومفيش داعي للسن والحالة الاجتماعية.",
    },
    relatedTopic: "interview",
  },
  {
    phrases: `i ask them, questions to ask, questions should i ask, i ask the interviewer,
      اسالهم ايه, اسالهم علي ايه, اسالهم عن ايه, عندك اسئله`,
    answer: {
      en: "Ask two of these: “What does a normal day look like?”, “How will you judge my first three months?”, “What's the next step, and when?” If pay and insurance haven't come up, ask about them last.",
      ar: "سؤالين من دول كفاية: «اليوم العادي في الشغل ده شكله إيه؟»، «هتقيّموا أول 3 شهور على إيه؟»، «الخطوة الجاية إيه وإمتى؟». ولو ما جابوش سيرة المرتب والتأمينات، خلّيهم آخر سؤال.",
    },
    relatedTopic: "interview",
  },
  {
    phrases: `nervous, anxious, scared, panic, متوتر, توتر, بتوتر, قلقان, خايف, مرعوب`,
    answer: {
      en: "That's normal, and interviewers expect it. Say your first answer aloud until it's easy, arrive early, and take a breath before each reply. A practice round helps most.",
      ar: "ده طبيعي، واللي قدامك متوقعه. قول أول إجابة بصوت عالي لحد ما تسهل عليك، وروح بدري، وخد نفَس قبل كل رد. وأكتر حاجة بتفرق إننا نعمل بروفة.",
    },
    relatedTopic: "interview",
  },
  {
    phrases: `why i left, why did you leave, reason for leaving, explain being laid off,
      explain being fired, say i was fired, سبت الشغل ليه, سبت شغلك ليه, ليه سبت, سبب ترك,
      اقول اني اترفدت`,
    answer: {
      en: "Give the true reason in one calm sentence, with no blame: “The firm cut my department.” Then move on to what you achieved there and what you want next.",
      ar: "قول السبب الحقيقي في جملة واحدة هادية، من غير ما تلوم حد: «الشركة قلّلت العمالة». وبعدها على طول اتكلم عن اللي حققته هناك واللي بتدوّر عليه دلوقتي.",
    },
    relatedTopic: "interview",
  },
  {
    phrases: `a gap, my gap, year gap, career gap, employment gap, gap in my, gap on my,
      career break, years at home, havent worked, out of work for, فجوه, انقطاع, سنين قاعد,
      سنه قاعد, سنتين قاعد, مشتغلتش من, مبشتغلش من`,
    answer: {
      en: "A break is common, so don't hide it. Give it one line on your CV with its dates, such as “family care”, add anything you learned meanwhile, and put your skills above the dates.",
      ar: "فترة الانقطاع حاجة عادية ومفيش داعي تستخبى. كفاية سطر في الـCV بتاريخها، زي «تفرّغ للأسرة»، ومعاه أي كورس أو شغل صغير وقتها. والمهارات مكانها فوق، قبل التواريخ.",
    },
    relatedTopic: "cv",
  },
  {
    phrases: `my portfolio, a portfolio, بورتفوليو, معرض اعمال, سابقه اعمال`,
    answer: {
      en: "Three to five of your best pieces, like the work you want, behind one link. For each, give the problem, your part and the result. Practice projects count if you say that's what they are.",
      ar: "اختار من 3 لـ5 من أحسن شغلك، يكونوا شبه الشغل اللي في بالك، وحطهم في لينك واحد. واكتب تحت كل واحد المطلوب ودورك والنتيجة. ومشاريع التمرين تتحسب طالما قلت إنها تمرين.",
    },
    relatedTopic: "cv",
  },
  {
    phrases: `linkedin, لينكد ان, لينكدان, لينكدين`,
    answer: {
      en: "On LinkedIn, make your headline the job you want, use a clear photo, and keep the dates the same as on your CV. After you apply, send the recruiter two lines.",
      ar: "على لينكدإن خلّي العنوان هو اسم الوظيفة اللي في بالك، وحط صورة واضحة ونفس تواريخ الـCV. وبعد ما تقدّم، ابعت سطرين لمسؤول التوظيف.",
    },
    relatedTopic: "cv",
  },
  {
    phrases: `should i accept, should i take, do i accept, two offers, a good offer, a fair offer,
      اقبل ولا, اقبل العرض, اوافق ولا, اوافق علي العرض, عرضين, العرض ده كويس`,
    answer: {
      en: "Weigh the net pay after transport, the insurance, the hours and what you'd learn. It's fine to ask for two days and for the offer in writing. Ask me what this work pays, and compare.",
      ar: "احسبها بالصافي بعد المواصلات، والتأمينات، والمواعيد، والخبرة اللي هتطلع بيها. ومن حقك تطلب يومين تفكير وعرض مكتوب. واسألني عن مرتبات الشغلانة دي وقارن.",
    },
    relatedTopic: "negotiation",
  },
]
