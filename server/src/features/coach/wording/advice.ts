import type { AdviceTopic, LocalizedText } from "@sekka/contract"

interface Advice {
  label: LocalizedText
  /** An opening line, then the points. */
  lines: Record<keyof LocalizedText, string[]>
}

export const ADVICE: Record<AdviceTopic, Advice> = {
  cv: {
    label: { en: "CV tips", ar: "نصايح للـCV" },
    lines: {
      en: [
        "A CV gets a quick skim, so the top has to do the work:",
        "One page, as a PDF with your name, in the ad's language.",
        "Start with the job title you want and the three skills the ad asks for.",
        "Write results, not duties: what you did, with what, and a number.",
        "Internships, projects and volunteering count as experience.",
        "Add your area and, if it applies, your military status. Leave out your national ID number.",
        "Paste yours here and I'll use it to check how you fit each job.",
      ],
      ar: [
        "الـCV بيتبصّ عليه بسرعة، فأوله هو اللي بيفرق:",
        "خلّيه صفحة واحدة بلغة الإعلان، في ملف PDF باسمك.",
        "ابدأ باسم الوظيفة وأهم 3 مهارات طالبينها.",
        "اكتب نتايج مش مهام: عملت إيه، وبإيه، وحط رقم.",
        "التدريب والمشاريع والتطوع كلهم بيتحسبوا خبرة.",
        "اكتب منطقتك، وموقف التجنيد للرجالة. وبلاش الرقم القومي.",
        "الزقه هنا وأنا أقارنه بشروط أي وظيفة.",
      ],
    },
  },
  cover_letter: {
    label: { en: "What to write", ar: "أكتب لهم إيه؟" },
    lines: {
      en: [
        "Four sentences are enough:",
        "The job you're applying for. Put it in the subject line too.",
        "The one requirement you meet best, with a real example.",
        "Why this firm, in words that couldn't be sent to another.",
        "When you can start. Each plan I make has a draft ready to copy.",
      ],
      ar: [
        "أربع جمل كفاية:",
        "قول بتقدّم على أنهي وظيفة، واكتبها في عنوان الإيميل كمان.",
        "اختار أكتر شرط من شروطهم عندك، وادّي عليه مثال حقيقي.",
        "قول ليه الشركة دي بالذات، بكلام مينفعش يتبعت لغيرها.",
        "قول تقدر تبدأ إمتى. وفي كل خطة بعملها هتلاقي رسالة جاهزة تنسخها.",
      ],
    },
  },
  interview: {
    label: { en: "Interview tips", ar: "نصايح للمقابلة" },
    lines: {
      en: [
        "Most interviews are won the night before:",
        "Have a one-minute answer to “tell me about yourself” that ends at this job.",
        "Prepare three true stories: the situation, what you did, the result.",
        "Learn what the firm sells and to whom, and bring two questions.",
        "If you don't know something, say how you'd find out.",
        "Dress neatly, bring a printed CV and your ID, and arrive 15 minutes early.",
      ],
      ar: [
        "نص المقابلة في تحضير الليلة اللي قبلها:",
        "جهّز رد في دقيقة على «كلّمني عن نفسك»، واختمه بالوظيفة دي.",
        "حضّر 3 مواقف حقيقية: حصل إيه، عملت إيه، والنتيجة.",
        "اعرف الشركة بتبيع إيه ولمين، وجهّز لهم سؤالين.",
        "لو ما عرفتش حاجة، ما تألّفش. قول هتوصل لها إزاي.",
        "البس كويس، خد البطاقة والـCV مطبوع، واوصل قبلها بربع ساعة.",
      ],
    },
  },
  negotiation: {
    label: { en: "How to negotiate", ar: "أتفاوض إزاي؟" },
    lines: {
      en: [
        "Negotiate once, politely, after they've chosen you:",
        "Ask for their range first. If pressed, give a range whose bottom you'd accept.",
        "Always ask whether a figure is net or gross.",
        "Try: “I'm keen on the role. Given my experience, could we reach this figure?”",
        "If the pay is fixed, ask about transport, medical cover or a review after probation.",
        "Get the final offer in writing before you resign from anything.",
      ],
      ar: [
        "اتفاوض مرة واحدة، بذوق، وبعد ما يختاروك:",
        "اسأل الأول عن الرينج عندهم. ولو أصرّوا، قول رينج أقل رقم فيه يرضيك.",
        "اسأل دايمًا: الرقم ده صافي ولا قبل الخصومات؟",
        "جرّب تقول: «الشغل عاجبني جدًا. بخبرتي دي، ينفع نوصل للرقم ده؟»",
        "لو المرتب مش هيزيد، اسأل عن بدل مواصلات أو تأمين طبي أو زيادة بعد فترة الاختبار.",
        "ما تسيبش شغلك قبل ما تاخد العرض مكتوب.",
      ],
    },
  },
  rejection: {
    label: { en: "After a rejection", ar: "بعد الرفض" },
    lines: {
      en: [
        "Everyone who got hired was turned down first. Where it stops tells you what to fix:",
        "No calls at all: match the top of your CV to each ad, and apply earlier.",
        "Interviews but no offer: practise your examples out loud.",
        "Thank them and ask for one thing to improve. Some firms call back later.",
      ],
      ar: [
        "كل اللي اتعيّنوا اترفضوا قبلها. شوف بتقف عند أنهي محطة، تعرف تصلّح إيه:",
        "محدش بيتصل خالص؟ فصّل أول الـCV على كل إعلان، وقدّم بدري.",
        "مقابلات ومفيش عرض؟ اتمرّن على أمثلتك بصوت عالي.",
        "اشكرهم واسأل عن حاجة واحدة تحسّنها. فيه شركات بترجع تتصل.",
      ],
    },
  },
  no_reply: {
    label: { en: "How to follow up", ar: "أتابع إزاي؟" },
    lines: {
      en: [
        "Silence is common, and rarely about you:",
        "Follow up after four or five working days, on a morning from Sunday to Thursday.",
        "Two lines: the job, when you applied, and that you're still interested.",
        "Try once more a week later, then move on.",
        "Keep several applications going, so that no single one matters too much.",
      ],
      ar: [
        "شركات كتير مش بترد، وغالبًا ده مش بسببك:",
        "تابع بعد 4 أو 5 أيام شغل، الصبح من الحد للخميس.",
        "اكتب سطرين: اسم الوظيفة، قدّمت إمتى، وإنها لسه تهمّك.",
        "جرّب مرة كمان بعدها بأسبوع، وبعدين كمّل طريقك.",
        "قدّم في كذا مكان، عشان ما تتعلّقش برد واحد.",
      ],
    },
  },
  papers: {
    label: { en: "Papers I'll need", ar: "الورق المطلوب" },
    lines: {
      en: [
        "Egyptian employers usually ask for these once you're accepted:",
        "A copy of your national ID, a computer-issued birth certificate and photos.",
        "Your degree certificate and, for men, the military status certificate.",
        "A recent criminal record check (feesh), addressed to the employer.",
        "The labour office certificate (kaab amal) and a social insurance printout.",
        "Sometimes a medical form (111) and experience letters. Confirm the list with HR, and get a receipt for any original.",
      ],
      ar: [
        "ده الورق اللي الشركات بتطلبه عادةً بعد القبول:",
        "صورة البطاقة، شهادة ميلاد كمبيوتر، وصور شخصية.",
        "شهادة المؤهل، وشهادة الموقف من التجنيد للرجالة.",
        "فيش جنائي حديث موجّه باسم الشركة.",
        "كعب العمل من مكتب العمل، وبرنت التأمينات.",
        "وساعات نموذج 111 الطبي وشهادات الخبرة. راجع القايمة مع الـHR، وخد إيصال بأي أصل تسلّمه.",
      ],
    },
  },
  contract: {
    label: { en: "Before I sign", ar: "قبل ما أمضي" },
    lines: {
      en: [
        "Read it all, and keep a signed copy:",
        "Check the title, net pay, hours, days off and the length of probation.",
        "Ask from which date, and on what salary, you'll be insured.",
        "Never sign a blank paper, a trust receipt or an undated resignation (Form 6).",
        "I can't give legal advice. For a dispute, go to the labour office or a lawyer.",
      ],
      ar: [
        "اقرا العقد كله، وخلّي معاك نسخة ممضية:",
        "راجع المسمّى والصافي والمواعيد والأجازات وفترة الاختبار.",
        "اسأل التأمينات هتبدأ إمتى وعلى أنهي مرتب.",
        "ما تمضيش أبدًا على ورقة فاضية ولا إيصال أمانة ولا استمارة 6 من غير تاريخ.",
        "أنا ما بقدّمش استشارات قانونية. لو فيه خلاف، روح مكتب العمل أو كلّم محامي.",
      ],
    },
  },
  no_experience: {
    label: { en: "Starting with no experience", ar: "أبدأ إزاي من غير خبرة؟" },
    lines: {
      en: [
        "You have more to show than you think:",
        "Put training, your graduation project, student activities and family work on your CV.",
        "Pick the one tool that ads in your field keep naming, and make a small sample with it.",
        "Apply to ads that ask for up to a year. Many of them take beginners.",
        "Tell me what you studied and I'll find the ones that do.",
      ],
      ar: [
        "عندك حاجات تتحسب لك أكتر ما تتخيّل:",
        "اكتب في الـCV التدريب ومشروع التخرج والأنشطة وشغلك مع العيلة.",
        "اتعلّم أداة واحدة بتتكرر في إعلانات مجالك، واعمل بيها نموذج صغير.",
        "قدّم على الإعلانات اللي طالبة لحد سنة خبرة، كتير منها بيقبل مبتدئين.",
        "قولّي دراستك إيه وأنا أجيبهم لك.",
      ],
    },
  },
  scams: {
    label: { en: "Spotting scams", ar: "أعرف النصب إزاي؟" },
    lines: {
      en: [
        "A real employer pays you, never the reverse. Walk away from:",
        "Any fee to apply, train, open a file or get a visa.",
        "A wallet transfer first, or pay for likes and ratings.",
        "A blank trust receipt, card details or a code sent to your phone.",
        "Paste the ad here and I'll check it for the signs I know.",
      ],
      ar: [
        "الشغل الحقيقي هو اللي بيدفع لك مش العكس. دي علامات النصب:",
        "أي رسوم تقديم أو تدريب أو فتح ملف أو تأشيرة.",
        "تحويل على محفظة الأول، أو فلوس مقابل لايكات وتقييمات.",
        "إيصال أمانة على بياض، بيانات الكارت، أو كود جالك على الموبايل.",
        "الزق الإعلان هنا وأنا أشوف فيه علامة من اللي أعرفها ولا لأ.",
      ],
    },
  },
}
