import type { CommonQuestion } from "./commonQuestion.ts"

export const CAREER_QUESTIONS: CommonQuestion[] = [
  {
    phrases: `laid off, got fired, was fired, fired me, lost my job, let me go, made redundant,
      company closed, اترفدت, اترفدت من الشغل, رفدوني, مشوني, مشوني من الشغل, فصلوني, اتفصلت,
      استغنوا عني, الشركه قفلت, المصنع قفل`,
    answer: {
      en: "I'm sorry, that's hard. Ask for your dues and an experience letter, and don't sign a resignation you didn't choose: the labour office can advise you. What work were you doing? I'll start there.",
      ar: "دي حاجة صعبة بجد. اطلب مستحقاتك وشهادة خبرة، وما تمضيش على استقالة مش باختيارك، ومكتب العمل يقدر يفيدك. شغلك كان إيه؟ نبدأ من هناك.",
    },
    relatedTopic: "cv",
  },
  {
    phrases: `resign, resignation, notice period, quit, quit my job, leave my job,
      leave my current job, استقيل, استقاله, اسيب شغلي, اسيب الشغل`,
    answer: {
      en: "If you can, get the next offer in writing first. Then check the notice period in your contract, resign in writing, and collect your original papers, your dues and an experience letter.",
      ar: "لو ينفع، خد العرض الجديد مكتوب الأول. بعدها شوف مدة الإخطار في عقدك، وقدّم استقالة مكتوبة، واستلم أصول ورقك ومستحقاتك وشهادة الخبرة.",
    },
    relatedTopic: "contract",
  },
  {
    phrases: `didnt pay me, hasnt paid, havent been paid, wont pay, not paid me, salary is late,
      مقبضتش, ماقبضتش, مدفعش, مدفعليش, المرتب متاخر, مرتبي متاخر, مش راضي يدفع, اكل عليا`,
    answer: {
      en: "Save the agreement and the messages, then ask in writing for the sum by a set date. An employee can complain to the labour office. A freelancer should hold back further work until it's paid.",
      ar: "احتفظ بالاتفاق والرسايل، وابعت رسالة تطلب فيها المبلغ بميعاد محدد. لو دي وظيفة، تقدر تشتكي في مكتب العمل. ولو فريلانس، ما تسلّمش حاجة تاني قبل ما تقبض.",
    },
    relatedTopic: "contract",
  },
  {
    phrases: `harass, harassment, bullied, bullying, insults me, تحرش, يتحرش, يشتمني, يهيني, اهانه`,
    answer: {
      en: "That isn't your fault, and no job requires putting up with it. Keep the messages and dates, tell someone you trust, and complain in writing to HR or the labour office. If you're in danger, call the police on 122.",
      ar: "ده مش ذنبك، ومفيش شغل يستاهل السكوت على ده. المهم الرسايل والتواريخ تفضل معاك، وحد ثقة يعرف اللي حصل، ومن حقك شكوى مكتوبة للـHR أو مكتب العمل. ولو فيه خطر، رقم النجدة 122.",
    },
  },
  {
    phrases: `too old, my age, age limit, nobody will hire me, no one will hire me, سني كبير,
      كبير في السن, السن, في سني, محدش هيشغلني`,
    answer: {
      en: "Some ads set an age limit, but many care more about someone who needs no training. Lead with your recent results, and tell old colleagues you're looking. What work do you know best?",
      ar: "فيه إعلانات بتحدد سن، بس كتير يهمهم حد جاهز من غير تدريب. ابدأ الـCV بآخر إنجازاتك، وعرّف زمايلك القدام إنك بتدوّر. خبرتك الأكبر في إيه؟",
    },
    relatedTopic: "cv",
  },
  {
    phrases: `military service, military status, the army, conscription, الجيش, تجنيد,
      الخدمه العسكريه`,
    answer: {
      en: "Most permanent jobs ask for a completed, exempt or postponed military status. Until yours is settled, internships, temporary and freelance work are the likeliest. State it plainly on your CV.",
      ar: "أغلب الوظايف الثابتة بتطلب موقف تجنيد: أدّى الخدمة أو إعفا أو تأجيل. ولحد ما يتحدد، الأقرب هو التدريب والشغل المؤقت والفريلانس. واكتبه بوضوح في الـCV.",
    },
    relatedTopic: "papers",
  },
  {
    phrases: `disability, disabled, wheelchair, اعاقه, ذوي الهمم, كرسي متحرك`,
    answer: {
      en: "Larger employers keep a share of their jobs for people with disabilities, and usually ask for the integrated services card. You can apply to any other job too. Tell me your work, and whether from home suits you better.",
      ar: "الشركات الكبيرة عندها نسبة لذوي الإعاقة، وغالبًا بتطلب كارت الخدمات المتكاملة. والتقديم على أي وظيفة تانية متاح برضه. إيه الشغل اللي يناسبك، ومن البيت أريح ولا لأ؟",
    },
  },
  {
    phrases: `english is weak, english is bad, english is poor, english isnt good,
      english is not good, weak english, improve my english, need english, انجليزي ضعيف,
      الانجليزي بتاعي ضعيف, الانجليزي بتاعي وحش, انجليزي وحش, معنديش لغه, احسن الانجليزي,
      لازم انجليزي`,
    answer: {
      en: "Plenty of jobs need little English, and ads written in Arabic are a good sign. Give your true level on your CV, and spend 15 minutes a day saying your own trade's sentences aloud.",
      ar: "وظايف كتير مش محتاجة إنجليزي قوي، والإعلان المكتوب بالعربي علامة كويسة. اكتب مستواك الحقيقي في الـCV، واتكلم ربع ساعة كل يوم بصوت عالي بجمل من مجالك.",
    },
    relatedTopic: "cv",
  },
  {
    phrases: `need a certificate, need a degree, need a diploma, need a course, take a course,
      free course, a masters, an mba, كورسات ببلاش, كورس ببلاش, كورسات مجانيه, اخد كورس, لازم شهاده,
      محتاج شهاده, لازم كورس, اعمل ماجستير, اعمل دبلومه`,
    answer: {
      en: "Pay for a certificate only if the ads you want ask for it by name. Otherwise a small sample of work counts for more, and Mahara-Tech, Edraak and YouTube are free. Ask me what skills a job needs, and start with those.",
      ar: "الشهادة تستاهل فلوسها بس لو الإعلانات طالباها بالاسم. غير كده نموذج شغل صغير أقوى، ومهارة-تك وإدراك ويوتيوب ببلاش. وأقدر أقول لك إيه المهارات المطلوبة لأي وظيفة.",
    },
    relatedTopic: "no_experience",
  },
  {
    phrases: `change career, change my career, career change, switch career, career shift,
      اغير مجالي, اغير المجال, اغير كاريري, كارير شيفت, شيفت كارير`,
    answer: {
      en: "The easiest move is to work that uses what you already know. Learn the one tool its ads keep naming, make a sample, and keep your income until an offer comes. Which field do you have in mind?",
      ar: "أسهل نقلة هي لشغل بيستفيد من خبرتك الحالية. اتعلم الأداة اللي بتتكرر في إعلاناته، واعمل بيها نموذج شغل، وما تسيبش دخلك قبل ما يجيلك عرض. إيه المجال اللي في بالك؟",
    },
    relatedTopic: "cv",
  },
  {
    phrases: `start freelancing, start freelance, become a freelancer, first client, get clients,
      ابدا فريلانس, ابدا فري لانس, ابقي فريلانسر, اول عميل, اجيب عملا`,
    answer: {
      en: "Pick one service, make three samples of it, and put them with a clear price on your freelancer profile, under Account. Then apply to small jobs: the first reviews bring the next clients.",
      ar: "اختار خدمة واحدة، واعمل لها 3 نماذج، وحطهم بسعر واضح على بروفايل الفريلانسر في حسابك. وبعدها قدّم على شغلانات صغيرة: أول تقييمات هي اللي بتجيب العملا.",
    },
  },
  {
    phrases: `i charge, to charge, price my, my rate, اسعر, اسعر شغلي, احدد سعري, اخد كام في,
      اخد كام علي`,
    answer: {
      en: "Estimate your hours, revisions included, and multiply by what your hour should earn. Compare that with similar freelancers in Browse, on the Hire side. Agree the number of revisions and a deposit before you start.",
      ar: "احسب ساعات الشغل بالتعديلات واضربها في سعر ساعتك، وقارن بأسعار فريلانسرز زيك على سِكّة. واتفق على عدد التعديلات والعربون قبل ما تبدأ.",
    },
    relatedTopic: "negotiation",
  },
  {
    phrases: `make a profile, create a profile, set up a profile, build a profile, اعمل بروفايل, اظبط البروفايل`,
    answer: {
      en: "Open Account and tap the profile card at the top. A headline, one skill and your rate are enough to publish it, and a few pictures of your work bring more messages.",
      ar: "افتح «حسابي» ودوس على كارت البروفايل اللي فوق. عنوان ومهارة وسعرك كفاية عشان يتنشر، وكام صورة من شغلك هتجيب لك رسايل أكتر.",
    },
  },
]
