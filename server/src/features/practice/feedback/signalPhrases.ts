/** Phrases that show what a sentence of an answer contains. Franco follows by transliteration. */
export const SIGNAL_PHRASES = {
  example: `when i, once, one time, one day, last year, last month, last summer, last week, ago, during my, during the, in my last, at my last,
    in my previous, at my previous, my internship, my first job, graduation project, for example, for instance, i worked at, while i,
    مره, لما كنت, السنه اللي فاتت, الشهر اللي فات, الصيف اللي فات, في التدريب, في تدريب, في شغلي, اخر شغل, مشروع التخرج, مثلا, كنت شغال, اشتغلت في, ايام الكليه`,
  ownAction: `i built, i made, i wrote, i led, i found, i took, i told, i set, i ran, i sold, i sent, i spoke, i met, i gave, i chose, i taught,
    i rebuilt, i split, i kept, i put, i drew, i cut, i sat, my role, my part, i was responsible,
    عملت, عرفت, فهمت, مسكت, خلصت, سلمت, ظبطت, وزعت, دربت, صورت, ترجمت, ركبت, فحصت, حسبت, حللت, اقنعت, ساعدت,
    راجعت, كلمت, اتكلمت, جهزت, صممت, كتبت, رتبت, قسمت, بلغت, صلحت, صححت, اقترحت, شرحت, سالت, سمعت, اتصلت, جمعت, قارنت, طابقت, نظمت,
    حليت, اكتشفت, لقيت, قررت, بعت, سجلت, غيرت, جربت, ذاكرت, طبقت, اعتذرت, عرضت, تابعت, استخدمت, بنيت, قمت, دوري, كنت مسئول`,
  result: `as a result, the result, in the end, since then, which led, which cut, reduced, increased, saved, improved, grew, rose, dropped, fell,
    doubled, on time, ahead of, never happened again, was approved, thanked me, we won, we finished, we delivered, renewed,
    النتيجه, في النهايه, من ساعتها, وفرت, وفرنا, زادت, زاد, قللت, نزل من, اتحسن, في ميعاده, في الميعاد, قبل الميعاد, متكررتش, شكرني, خلصنا, سلمنا, حققت, حققنا, نجحنا`,
  sequence: `first, then, next, after that, afterwards, finally, start by, الاول, اول حاجه, بعدين, بعدها, بعد كده, في الاخر, اخيرا, ثم, اولا`,
  reason: `because, so that, thats why, that is why, which is why, based on, عشان, علشان, لان, لاني, لانها, بسبب, بناء علي`,
  cliche: `hard worker, hard working, work hard, my best, team player, fast learner, quick learner, perfectionist, passionate, very good, anything,
    whatever, somehow, things, stuff, no problem, مجتهد, طموح, اللي عليا, اقصي جهدي, اي حاجه, كل حاجه, كويس جدا, هتصرف, بتصرف, عادي, حاجات`,
  giveUp: `dont know, do not know, idk, no idea, not sure, cant remember, dont remember, skip, pass, no comment, nothing, never,
    معرفش, ماعرفش, ما اعرفش, مش عارف, لا اعرف, معنديش فكره, مش فاكر, مش متاكد, مفيش, محصلش`,
}

export type Signal = keyof typeof SIGNAL_PHRASES
