// Model-written ads. Each row: text, then [title, city, minimum pay] for each job in it.
export const MULTIPLE_ADS = [
  [
    "مطلوب لمصنع ملابس بالمحلة:\n✅ خياطات 6000\n✅ مكوجي 6500\n✅ مشرف جودة 8000\nالمميزات:\n✅ تأمينات\n✅ مواصلات\n01000000021",
    [
      ["خياطات", "gharbia", 6000],
      ["مكوجي", "gharbia", 6500],
      ["مشرف جودة", "gharbia", 8000],
    ],
  ],
  [
    "مطلوب كاشير وويتر وشيف لمطعم في الزقازيق\nالمرتبات تبدأ من 5000\n01000000022",
    [
      ["كاشير", "sharqia", 5000],
      ["ويتر", "sharqia", 5000],
      ["شيف", "sharqia", 5000],
    ],
  ],
  [
    "مطلوب سائق نقل في السويس\nالمرتب 9000\n\nومطلوب كمان فرد أمن في الإسماعيلية\nالمرتب 6000\n\nللتواصل 01000000023",
    [
      ["سائق نقل", "suez", 9000],
      ["فرد أمن", "ismailia", 6000],
    ],
  ],
  [
    "تعلن مستشفى الرحمة ببني سويف عن الوظائف التالية\n١) ممرض عناية\nالراتب ٩٠٠٠\n٢) فني أشعة\nالراتب ٧٥٠٠\nالشروط\n١) خبرة سنة\n٢) ترخيص مزاولة",
    [
      ["ممرض عناية", "beni-suef", 9000],
      ["فني أشعة", "beni-suef", 7500],
    ],
  ],
  [
    "مدرسة المستقبل بدمنهور محتاجة مدرسين:\n- مدرس رياضيات\n- مدرس علوم\n- أخصائي اجتماعي\nالمرتب 5500 جنيه",
    [
      ["مدرس رياضيات", "beheira", 5500],
      ["مدرس علوم", "beheira", 5500],
      ["أخصائي اجتماعي", "beheira", 5500],
    ],
  ],
  [
    "فندق في دهب طالب\nهاوس كيبنج\nمنقذ\nموظف استقبال\nسكن واكل\n01000000024",
    [
      ["هاوس كيبنج", "south-sinai", null],
      ["منقذ", "south-sinai", null],
      ["موظف استقبال", "south-sinai", null],
    ],
  ],
  [
    "محتاجين كهربائي بمرتب 8000 وسباك بمرتب 7500 لكمبوند في التجمع",
    [
      ["كهربائي", "cairo", 8000],
      ["سباك", "cairo", 7500],
    ],
  ],
  [
    "Nakhla Labs is hiring:\n1️⃣ Data Analyst - Alexandria - 20k\n2️⃣ Content Writer - Remote - 12k\nApply: jobs@nakhla.example",
    [
      ["Data Analyst", "alexandria", 20000],
      ["Content Writer", null, 12000],
    ],
  ],
  [
    "Position: Store Manager\nLocation: Tanta\nSalary: 14,000 EGP\n\nPosition: Cashier\nLocation: Banha\nSalary: 6,000 EGP",
    [
      ["Store Manager", "gharbia", 14000],
      ["Cashier", "qalyubia", 6000],
    ],
  ],
  [
    "Our bakery in Heliopolis needs a baker and two cashiers.\nCall 01000000025",
    [
      ["baker", "cairo", null],
      ["cashiers", "cairo", null],
    ],
  ],
  [
    "وظائف خالية بهايبر الخير في قنا\n🥩 جزار: 9000 ج\n🚚 سواق: 7000 ج\n🧹 عامل نظافة: 4500 ج",
    [
      ["جزار", "qena", 9000],
      ["سواق", "qena", 7000],
      ["عامل نظافة", "qena", 4500],
    ],
  ],
  [
    "وظائف النهارده 👇\nالوظيفة الأولى: محاسب في طنطا مرتب 7000\nالوظيفة التانية: سكرتيرة في بنها مرتب 5000\n01000000093",
    [
      ["محاسب", "gharbia", 7000],
      ["سكرتيرة", "qalyubia", 5000],
    ],
  ],
  [
    "شركة امن في اسكندريه عايزه\nافراد امن .. 5500\nمشرفين (خبرة 3 سنين) .. 7000\n01000000094",
    [
      ["افراد امن", "alexandria", 5500],
      ["مشرفين", "alexandria", 7000],
    ],
  ],
  [
    "We have 2 vacancies in Hurghada\n\nDiving Instructor\n700 EUR per month\n\nBoat Captain\n15,000 EGP\n\nCall us",
    [
      ["Diving Instructor", "red-sea", 700],
      ["Boat Captain", "red-sea", 15000],
    ],
  ],
]
