/**
 * How hirers describe work without naming it. A message matches when it has one of `subjects` and
 * one of `signs`, in any order. Both are comma-separated lists for `createColloquialMatcher`.
 */
export type Situation = [conceptId: string, subjects: string, signs: string]

export const REQUEST = `need, want, looking for, id like, someone, i mean, عايز, عاوز, محتاج, مطلوب,
  حد, نفسي, قصدي`

export const MAKE = `make, made, create, build, built, prepare, produce, يعمل, يجهز, يجدد, ينفذ`

export const FAULT = `fix, repair, broken, broke, not working, stop, wont, doesnt, isnt, dead, died,
  faulty, problem, noise, noisy, stuck, crack, damage, technician, service, maintenance, acting up,
  gave up, fail, wrong, check, look at, terrible, weak, snapped, came off, يصلح, تصليح, صيانه, بايظ,
  باظ, باظت, عطلان, عطل, خربان, مكسور, اتكسر, اتكسرت, مش شغال, مش بيشتغل, مش بتشتغل, واقف, وقف,
  وقفت, مشكله, يفصل, فاصل, صوت, مش راضي, فني, صنايعي, يعطل, عطلت, خرب, خربت, يزن, يكشف, يبص, يشوف,
  عيب, مبيشتغلش, مبتشتغلش, تعبان, اتقطع, مقطوع, اتخلع, مشروخ, يغير`

export const INSTALL = `install, installation, fit, mount, hang, hung, put up, set up, replace,
  put in, connect, reinstall, take down, taken down, يركب, تركيب, يعلق, يغير, تغيير, يوصل, يحط`

export const MADE_TO_ORDER = `${MAKE}, custom, to measure, bespoke, يفصل, تفصيل, عموله, مقاس`

export const DESIGN = `design, redesign, designer, look, layout, ugly, outdated, professional,
  artwork, nice, prettier, beautiful, modern, boring, amateur, refresh, revamp, attractive,
  eye catching, mockup, visual, يصمم, تصميم, تصاميم, ديزاين, مصمم, ديزاينر, شكل, شيك, يجدد, وحش,
  جذاب, احترافي, مبهر, ديزاينات, تصميمات, افيش`

export const PHOTO = `photo, picture, pic, shot, shoot, photoshoot, photograph, photographer,
  photography, capture, images, lookbook, صور, يصور, تصوير, مصور, سيشن, فوتوسيشن, فوتوجرافر, لقطات`

export const WRITE = `write, written, rewrite, writer, draft, wording, يكتب, كتابه, يصيغ, صياغه,
  كاتب`

export const LEARN = `learn, teach, tutor, teacher, lesson, class, course, weak, fail, struggle,
  behind, exam, grade, homework, improve, beginner, explain, son, daughter, kid, child, help with,
  revision, revise, study, marks, hates, school, igcse, sat, thanaweya, يتعلم, يعلم, يذاكر, يشرح,
  يفهم, فاهم, يقوي, تقويه, يحسن, ياسس, ضعيف, ساقط, سقط, يسقط, درس, دروس, حصه, حصص, كورس, امتحان,
  درجات, واجب, مدرس, مستر, ميس, ابن, بنتي, ولاد, اولاد, ابتدائي, اعدادي, ثانوي, ثانويه, الواد, البت,
  مراجعه, مدرسه, الترم, مستوي, يكره, منهج, ملحق`

export const ORGANIZE = `organise, organiser, plan, planner, arrange, coordinate, handle everything,
  venue, book, vendor, run the day, throw, organizer, ينظم, تنظيم, منظم, يرتب, ترتيبات, تجهيزات,
  يخطط, قاعه, يحجز, يتولي, يمسك اليوم, يظبط اليوم`

export const WEDDING = `wedding, engagement, engaged, married, bride, bridal, katb ketab, فرح, زفاف,
  خطوبه, كتب كتاب, عروسه, عرايس, يتجوز, جواز, قرايه فاتحه, اكليل`

export const PARTY = `party, birthday, surprise, baby shower, anniversary, graduation, celebration,
  gender reveal, corporate, gathering, team building, حفله, عيد ميلاد, سبوع, عقيقه, مفاجاه, تخرج,
  عيد جواز, لمه`

export const SOCIAL_MEDIA = `instagram, insta, facebook, tiktok, social media, socials, page, صفحه,
  بيدج, انستجرام, انستا, انستقرام, فيسبوك, فيس, تيك توك, سوشيال`
