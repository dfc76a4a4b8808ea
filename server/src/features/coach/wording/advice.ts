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
        "صفحة واحدة، ملف PDF باسمك، وبلغة الإعلان.",
        "في الأول اسم الوظيفة وأهم 3 مهارات طالبينها.",
        "نتايج مش مهام: إيه اللي اتعمل، بإيه، ومعاه رقم.",
        "التدريب والمشاريع والتطوع كلهم خبرة.",
        "منطقة السكن، وموقف التجنيد لو ينطبق. والرقم القومي ملوش مكان فيه.",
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
        "اسم الوظيفة، وفي عنوان الإيميل كمان.",
        "أقوى شرط عندك من شروطهم، بمثال حقيقي.",
        "ليه الشركة دي بالذات، بكلام ما ينفعش يتبعت لغيرها.",
        "ميعاد البداية المناسب. وكل خطة بعملها فيها رسالة جاهزة للنسخ.",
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
        "المقابلة بتتكسب من الليلة اللي قبلها:",
        "رد في دقيقة على «كلّمني عن نفسك»، وآخره يوصل للوظيفة دي.",
        "3 مواقف حقيقية: إيه اللي حصل، دورك فيه، والنتيجة.",
        "فكرة عن الشركة بتبيع إيه ولمين، وسؤالين ليهم.",
        "لو سؤال صعب، الصراحة وطريقة الوصول للإجابة أحسن من التأليف.",
        "لبس مهندم، CV مطبوع والبطاقة، والوصول قبلها بربع ساعة.",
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
        "التفاوض مرة واحدة، بذوق، وبعد ما يختاروك:",
        "الأول السؤال عن الرينج عندهم. ولو أصرّوا، يبقى رينج أقل رقم فيه يرضيك.",
        "الرقم ده صافي ولا قبل الخصومات؟ سؤال لازم يتسأل.",
        "جملة تنفع: «الشغل عاجبني جدًا. بخبرتي دي، ينفع نوصل للرقم ده؟»",
        "لو المرتب ثابت، في بدل مواصلات وتأمين طبي ومراجعة بعد فترة الاختبار.",
        "مفيش استقالة من أي مكان قبل عرض مكتوب.",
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
        "كل اللي اتعيّنوا اترفضوا قبلها. المحطة اللي بتقف عندها بتقول إيه اللي يتصلّح:",
        "مفيش مكالمات خالص: أول الـCV يتفصّل على كل إعلان، والتقديم يبقى بدري.",
        "مقابلات من غير عرض: تمرين على الأمثلة بصوت عالي.",
        "رسالة شكر وسؤال عن حاجة واحدة تتحسّن. في شركات بترجع تكلّم.",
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
        "عدم الرد بيحصل كتير، وغالبًا مش بسببك:",
        "المتابعة بعد 4 أو 5 أيام شغل، الصبح من الحد للخميس.",
        "سطرين: اسم الوظيفة، تاريخ التقديم، وإن الاهتمام لسه موجود.",
        "مرة كمان بعدها بأسبوع، وبعدين نكمّل طريقنا.",
        "كذا تقديم ماشيين مع بعض أريح من انتظار رد واحد.",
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
        "وساعات نموذج 111 الطبي وشهادات الخبرة. القايمة النهائية عند الـHR، وأي أصل يتسلّم بإيصال.",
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
        "العقد يتقري كله، ونسخة ممضية تفضل معاك:",
        "المسمّى، الصافي، المواعيد، الأجازات ومدة فترة الاختبار.",
        "التأمينات هتبدأ إمتى وعلى أنهي مرتب.",
        "مفيش إمضا على ورقة فاضية ولا إيصال أمانة ولا استمارة 6 من غير تاريخ.",
        "أنا مش بدّي استشارة قانونية. لو في خلاف، يبقى مكتب العمل أو محامي.",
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
        "عندك حاجات تتعرض أكتر مما يبان:",
        "التدريب ومشروع التخرج والأنشطة وشغل العيلة، كلهم مكانهم الـCV.",
        "أداة واحدة بتتكرر في إعلانات مجالك، ونموذج شغل صغير بيها.",
        "الإعلانات اللي طالبة لحد سنة خبرة كتير منها بيقبل مبتدئين.",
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
        "الزق الإعلان هنا وأنا أراجعه على العلامات اللي أعرفها.",
      ],
    },
  },
}
