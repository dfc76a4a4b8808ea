// Model-written ads. Each row: text, the kind of scam or null, and the minimum pay.
export const SCAM_ADS = [
  [
    "مطلوب مضيفات طيران بدون خبرة\nالمرتب 30 الف\nلازم تحجزي الكورس التأهيلي الأول وسعره 2500 جنيه\n01000000031",
    "upfront_fee",
    30000,
  ],
  [
    "شغل من البيت للبنات 🌸\nكل المطلوب لايك واشتراك في قنوات يوتيوب\nربح يومي 500 جنيه\nادخلي جروب التليجرام",
    "paid_likes",
    500,
  ],
  [
    "مطلوب عمال مزارع في ايطاليا\nالمرتب 1800 يورو\nالعقد والفيزا ب 120 الف والدفع نصه مقدم",
    "paid_visa",
    1800,
  ],
  [
    "وظائف شركة بترول حكومية\nمطلوب فني تشغيل\nالتعيين مضمون والمبلغ 70 الف بعد استلام الجواب\n01000000032",
    "paid_government_post",
    null,
  ],
  [
    "مطلوب مدخل بيانات من المنزل\nعشان نحولك المرتب ابعت رقم الكارت وتاريخ الانتهاء والتلات ارقام اللي ورا",
    "card_details",
    null,
  ],
  [
    "Hiring brand ambassadors!\nInvest 4,000 EGP in your starter pack and earn from everyone you recruit.\nWhatsApp 01000000033",
    "network_marketing",
    null,
  ],
  [
    "Remote typist needed, $800 monthly.\nYou only pay $35 for the software licence before you start.\nEmail hr@type.example",
    "upfront_fee",
    800,
  ],
  [
    "مطلوب سكرتيرة في الدقي\nمرتب 9000\nلتأكيد ميعاد الانترفيو 100 جنيه انستاباي على الرقم ده",
    "wallet_transfer",
    9000,
  ],
  [
    "مطلوب مندوبين في الجيزة\nالمرتب 8000\nالاوراق: صورة البطاقة وفيش وإمضاء على إيصال أمانة",
    "blank_receipt",
    8000,
  ],
  [
    "Congratulations, you were selected as a Payroll Assistant!\nTo verify your account, send us a photo of both sides of your bank card.\nWhatsApp 01000000034",
    "card_details",
    null,
  ],
  [
    "مطلوب محصل لشركة في طنطا\nالشغل تحصيل اقساط واشتراكات من العملاء\nالمرتب 6000\nالتدريب مجاني ومدفوع الاجر واليونيفورم علينا",
    null,
    6000,
  ],
  [
    "مطلوب كاشير في فرع فودافون كاش بالمنيا\nهتحول فلوس للعملاء وتشحن رصيد\nالمرتب 5000\nاحنا مش بناخد ولا جنيه من المتقدمين",
    null,
    5000,
  ],
  [
    "مطلوب مهندس شبكات في القرية الذكية\nالمرتب 25000 وتأمين طبي بحد اقصى 100 الف\nالشركة بتدفع رسوم امتحان CCNA",
    null,
    25000,
  ],
  [
    "Social Media Specialist wanted in Zamalek\nGrow likes and followers on our pages, and get paid a bonus for results.\nSalary 14,000 EGP, paid to your bank card.",
    null,
    14000,
  ],
  [
    "مطلوب موظف شؤون طلبة لمدرسة في الشروق\nمسؤول عن استلام ملفات ورسوم التقديم من أولياء الأمور\nالمرتب 6500",
    null,
    6500,
  ],
  [
    "مطلوب كول سنتر من البيت\n8000 شهريا\nفي تدريب اسبوع اجباري تكلفته 600 جنيه",
    "upfront_fee",
    8000,
  ],
  ["مطلوب كاتب وورد\n50 جنيه للصفحه\nلازم تشتري البرنامج بتاعنا الاول ب 300", "upfront_fee", 50],
  [
    "Cabin Crew wanted - Cairo\nSelected candidates are required to purchase the training manual (EGP 1,900).",
    "upfront_fee",
    null,
  ],
  ["مطلوب مسوقين من الموبايل\nهتتابع حسابات تيك توك وتقبض 20 جنيه على كل متابعه", "paid_likes", 20],
  [
    "مطلوب موظفة استقبال في حلوان\nالمرتب 8000\nاملي اللينك وحطي بيانات الفيزا بتاعتك",
    "card_details",
    8000,
  ],
  ["مطلوب كاشير في الفيوم\nهتستلم فلوس وفيزا وتطلع ايصال للعميل\n4500 ج", null, 4500],
  [
    "مطلوب موظف تخليص في الدخيلة\nسداد الرسوم الجمركية وانهاء الاجراءات\n6000 جنيه بتتحول على انستاباي",
    null,
    6000,
  ],
]
