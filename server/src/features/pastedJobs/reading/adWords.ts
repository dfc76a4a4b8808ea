// Alternatives are written for normalized text (see normalizeText).

/** Words that an employer, and not a job seeker, puts before the role. */
export const HIRING_CUES = [
  "مطلوب(?:ه|ين)?|محتاجين|عاو?ي?زين|طالبين|[يتن]طلب|[ين]حتاج|تحتاج|(?:[نتي]بحث عن|[ب]?ندور علي|بتدور علي)|حاجت(?:ها|ه|نا)|احتياج(?:ها|ه)|بحاجه|في حاجه",
  "بيدور(?:وا)? علي|ناقصنا|[تين]رغب (?:في |ب)(?:تعيين|توظيف|ضم)|(?:فتح|فاتح(?:ه|ين)?) باب (?:ال)?(?:تعيين|توظيف|تقديم)",
  "(?:وظيفه|وظايف|وظائف)(?: (?:شاغره|خاليه|متاحه))?|فرصه? (?:عمل|شغل|تدريب|تعيين|توظيف)",
  "hiring|recruiting|seeks|needs|requires|(?:we|are|is|'re)(?: \\p{L}+ly)? (?:looking for|seeking|need|want|after(?= an? ))|vacanc(?:y|ies)|openings?|opportunity|join (?:\\S+ ){1,3}as",
  "matl[ou]+ba?|me?[7h]tag[ei]+n|3ay?w?z[ei]+n|be?ndaw+ar 3ala|forsa",
].join("|")

/** The same, but seekers use them too: «محتاج شغل», "looking for a job". */
export const REQUEST_CUES =
  "محتاجه?|عاو?ي?زه?|طالبه?|متاح|looking for|seeking|need|wanted|required|me?[7h]taga?|3aye?za?|tale?b(?:a|[ei]+n)?"

/** A question that asks for a worker: «حد يعرف سباك؟». */
export const REFERRAL_CUES = "حد يعرف(?:لي)?|7add? ye?3raf|anyone knows?"

/** What numbers the items of a list in place of digits. */
export const ORDINALS = "اولا|ثانيا|ثالثا|رابعا|خامسا|سادسا"

/** Cues that also head whole pages, «وظائف النهارده», so the words after them may be anything. */
export const WEAK_CUES = "متاح|وظايف|وظائف|فرصه?|vacancies|openings?|opportunity|forsa"

export const TRAILING_CUES = "(?:is |are )?(?:urgently )?(?:wanted|needed|required)"

export const TITLE_LABELS =
  "(?:job |position )?title|position|role|job|vacancy|(?:ال)?مسمي(?: الوظيفي)?|(?:اسم )?الوظيفه(?: المطلوبه)?|المهنه"

export const EMPLOYER_NOUNS =
  "شركه|شركات|مصنع|مصانع|مطعم|مطاعم|كافيه|كافتيريا|فندق|محل|محلات|مكتب|مكتبه|صيدليه|صيدليات|مستشفي|عياده|مركز|معمل|مدرسه|مدارس|حضانه|اكاديميه|سنتر|ورشه|معرض|مخزن|مخبز|فرن|مطبعه|استوديو|ستوديو|جيم|صالون|سوبر ?ماركت|ماركت|هايبر|مول|مجموعه|سلسله|مؤسسه|جمعيه|وكاله|توكيل|براند|متجر|منصه|مزرعه|منتجع|قريه|بنك|نادي|تيم"

/** Words that start a line about the job's terms, so the line names no role. */
export const DETAIL_WORDS = [
  "(?:ال)?(?:خبره|مؤهل|سن|مرتب|راتب|قبض|يوميه|مواعيد|شيفت|شروط|متطلبات|مهام|مميزات|مكان|عنوان|مقر|سكن|تامين|تامينات|اجازه|تعيين|تعيينات|تقديم|تواصل|اتصال|مقابله|شغل|عمل|وظيفه|وظائف|وظايف|فرصه|تخصصات|اتي|تاليه|تفاصيل|اوراق|صوره|رسوم|حضور|تفرغ|لغه|تدريب)",
  "اجاده|يجيد|يفضل|يشترط|لازم|يكون|تكون|حسن|معرفه|قدره|بكالوريوس|ليسانس|دبلوم|شهاده|ابعت|ارسال|واتس|كلم|كلمي|تبقي|تشتغلي?|تكسبي?|دفع|تحويل|منك|بس|ان|يوجد|دخل|الساعه|لو|لا|السلام",
  "experience|salary|location|requirements?|responsibilities|qualifications|benefits|hours|about|send|message|whatsapp|apply|email|contact(?! cent)|call(?! cent)|must|good|strong|excellent|knowledge|ability|degree|bachelor|jobs?|work|hi|hello|dear|i|my|there|this|you|your|we|our|the following|now|alert|sho8l|sh?oghl|5ebra",
].join("|")

/** Words that end a title. */
export const TITLE_TERMINATORS = [
  "في|ف|فى|من|عن|علي|ع|مع|لدي|داخل|او|ل|ب|الي|فورا|حالا|بكره|النهارده|ضروري|عاجل|فقط|و?[بل]?(?:ال)?(?:خبره|مرتب|راتب|يوميه|سن|مؤهل|شيفت|دوام|رخصه|شغل)",
  "معاه|معاها|معاهم|لديه|لديها|و?عند(?:ه|ها|ك)|ذو|[يت]جيد|[يت]كون|[يت]عمل|[يت]شتغل|[يت]فهم|ب?[يت]عرف|[يت]رد|[يت]ساعد|[يت]قف|[يت]مسك|يفضل|شاطره?|كويسه?|شاطرين|محترفه?|محترفين|حديثي?|مقيمه?|سكان|ذكور|اناث|فرع|بارت|فول|اونلاين|اون|ريموت|بدون",
  "at|in|for|to|via|with|who|from|on|is|are|based|wanted|needed|required|urgently|asap|remote|remotely|(?:part|full)[ -]time|salary|position|vacancy|role|f|fe|fi|fel|l|le|lel|b|be|mn|men|5ebra|sho8l|online|ma3ah|kwayy?esa?|daro+ry",
].join("|")

/** Words between a cue and the role: «مطلوب فورا عدد 2 سواق», "hiring an experienced cook". */
export const TITLE_LEAD_INS = [
  "فورا|حالا|حاليا|ضروري|جدا|عاجل|بسرعه|كمان|ايضا|برضه|عدد|الي|مميزه|ممتازه|جديده|ذهبيه|حلوه|كويسه|ل|تعيين|توظيف|للتعيين|الفوري|للعمل|للشغل|من (?:المنزل|البيت)|عن بعد|اونلاين|واحده?|\\d{1,3}",
  ORDINALS,
  "an?|one|two|three|for|now|urgently|immediately|experienced|talented|motivated|skilled|passionate|highly|reliable|female|male|remote|online|(?:full|part)[ -]time",
].join("|")

/** They ask for people without naming a role, which may follow: «مطلوب شباب للعمل كاشير». */
export const GENERIC_ROLES =
  "(?:و?(?:شباب|شاب|بنات|بنت|انسه|انسات|سيدات|موظفين|موظفات|ناس|حد|افراد|خريجين) ?)+|حد .+|staff|people|someone|candidates|7add?|nas"

export const SECTION_HEADINGS =
  "(?:ال)?(?:شروط|متطلبات|مهام|مميزات|مزايا|مس[ؤئ]وليات|مؤهلات|وصف)|(?:key |job )?(?:requirements|responsibilities|qualifications|benefits|duties|description)|what (?:we|you)|about"
