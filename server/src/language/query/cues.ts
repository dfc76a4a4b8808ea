import type { GovernorateId, JobLevel, JobType } from "@sekka/contract"
import type { PhraseEntry } from "../matching/phraseMatcher.ts"
import { splitPhrases } from "../text/tokenize.ts"

/** Negations that cancel an earlier one: "I can't work outside Giza". */
export const EXCEPTION_PHRASES =
  splitPhrases(`except, other than, apart from, anything but, outside,
  out of, ماعدا, عدا, الا, غير, بره, برا, خارج`)

/** Words that give a request its structure. Their Franco spellings follow by transliteration. */
const MARKER_PHRASES = {
  request: `want, wanna, need, looking for, look for, searching for, search for, seeking, find,
    show me, interested in, would like, id like, switch to, move into, move to, shift to, apply for,
    عايز, عاوز, محتاج, بدور, ادور, دور, ابحث, اريد, نفسي, حابب, حابه, وريني, هات, هاتلي, شوفلي,
    دورلي, احول, اغير, مش لاقي, مش عارف, مش فارق, معنديش مانع, معنديش مشكله,
    معنديش شغل, مش مهم, مش شرط, مش مشكله, doesnt matter, dont care, dont mind, not sure, no problem`,
  job: `job, work, vacancy, position, role, opening, opportunity, career, gig, hiring,
    شغل, شغلانه, اشتغل, وظيفه, وظايف, فرصه, فرص, عمل, مطلوب`,
  background: `i know, know, good at, good with, good in, skilled in, experience in, experience with,
    experience as, experienced in, background in, worked, used to, was, i speak, speak, studied,
    studying, degree, bsc, bachelor, masters in, diploma, course, certified, currently, i can,
    i work in, i work as, working as,
    بعرف, اعرف, شاطر, خبره في, خبرتي, اشتغلت, كنت, بشتغل, شغال, بتكلم, دارس, درست, بدرس, معايا,
    واخد, اخدت, كورس, دبلوم, بكالوريوس, ليسانس, اجيد, بفهم`,
  graduate: `graduate, grad, graduated, خريج, متخرج, اتخرجت`,
  negation: `not, no, dont, do not, doesnt, wont, without, excluding, away from, nothing in, nothing to do with,
    nothing related to, instead of, rather than, avoid, hate, tired of, sick of, bored of, fed up with,
    no more, nor, leave, quit, cant work, cant travel, cannot work, cannot travel, career from,
    change from, switch from, move from, shift from, transition from, مش, بلاش, بعيد عن,
    ابعد عن, من غير, بدون, لا, بدل, بدال, زهقت من, تعبت من, قرفت من, اسيب, مبحبش, معايزش, مفيهوش,
    مافيهوش, مفيهاش, ميكونش, مايكونش, معنديش, ماعنديش, مبعرفش, مقدرش, مليش في, ماليش في, ملوش علاقه,
    احول من, اغير من, اغير مجالي من, كارير من, ${EXCEPTION_PHRASES.join()}`,
  conjunction: `and, or, w, we, wa, و, او, ولا`,
  contrast: `but, however, لكن`,
  only: `only, just, بس, فقط, bas, bs`,
  also: `also, too, as well, plus, add, include, كمان, برضه, برضو, بردو, ضيف, ايضا`,
  years: `years, year, yrs, yr, سنه, سنين, سنوات, اعوام`,
  remote: `remote, remotely, from home, at home, wfh, work from home, home based, online,
    من البيت, في البيت, من بيتي, من المنزل, عن بعد, ريموت, ريموتلي, اونلاين, اون لاين,
    من غير ما انزل, من غير ما انزل مكتب, من غير نزول, مش عايز انزل, مش هقدر انزل,
    مش قادر انزل, مقدرش انزل`,
  onSite: `on site, onsite, in person, in office, from the office, office based,
    من المكتب, من المقر, من الشركه, حضوري, اون سايت`,
  anywhere: `anywhere, any city, any place, any location, all over egypt, everywhere,
    اي مكان, اي حته, اي محافظه, كل المحافظات, كل مصر, مصر كلها`,
}

const LEVEL_PHRASES: Record<JobLevel, string> = {
  entry: `junior, jr, entry level, entry, fresh, fresher, beginner, first job, no experience,
    without experience, zero experience, little experience, dont have experience,
    dont have any experience, no experience in, dont have experience in, never worked, student, undergraduate,
    جونيور, فريش, مبتدئ, اول شغل, اول وظيفه, من غير خبره, بدون خبره, معنديش خبره, ماعنديش خبره,
    ما عنديش خبره, مفيش خبره, مش محتاج خبره, معنديش اي خبره, خبره بسيطه, خبره قليله, طالب, طلبه,
    معنديش خبره في, ماعنديش خبره في, من غير خبره في, بدون خبره في, مش شرط خبره, مشتغلتش قبل كده`,
  mid: `mid level, midlevel, intermediate, خبره متوسطه, ميد ليفل`,
  senior: `senior, sr, experienced, expert, lead, supervisor, team leader, مشرف, تيم ليدر,
    سينيور, سنيور, خبره كبيره, خبره طويله, خبير`,
  manager: `manager, director, مدير, مانجر, management position, management role, manager level,
    managerial, leadership role, managed a team, led a team, ماسك فريق, بدير فريق,
    منصب اداري, منصب قيادي, منصب مدير`,
}

const JOB_TYPE_PHRASES: Record<JobType, string> = {
  full_time: `full time, دوام كامل, فول تايم`,
  part_time: `part time, side job, دوام جزئي, بارت تايم, نص يوم, نص دوام, شغل اضافي, بعد الضهر,
    ساعات قليله, few hours`,
  freelance: `freelance, freelancer, freelancing, project based, فري لانس, فريلانس, فريلانسر,
    فري لانسر, شغل حر, عمل حر, بالقطعه`,
  internship: `internship, intern, trainee, summer training, تدريب, تدريب صيفي, متدرب, انترن,
    انترنشيب`,
}

const REGIONS: [phrases: string, cities: GovernorateId[]][] = [
  ["greater cairo, القاهره الكبري", ["cairo", "giza", "qalyubia"]],
  [
    "upper egypt, الصعيد, وجه قبلي",
    ["faiyum", "beni-suef", "minya", "asyut", "sohag", "qena", "luxor", "aswan"],
  ],
  [
    "in delta, nile delta, الدلتا, وجه بحري",
    [
      "dakahlia",
      "gharbia",
      "sharqia",
      "monufia",
      "beheira",
      "kafr-el-sheikh",
      "damietta",
      "qalyubia",
    ],
  ],
  ["canal cities, مدن القناه, مدن القنال", ["port-said", "ismailia", "suez"]],
]

const NEW_GRADUATE_PHRASES = `fresh graduate, fresh grad, new grad, new graduate, recent graduate,
  just graduated, recently graduated, لسه متخرج, لسه خريج, لسه مخلص, حديث التخرج, حديثي التخرج,
  خريج جديد, متخرج جديد`

/** The index of each is one less than its number of years. */
const SPELLED_YEARS = [
  "one year, a year, سنه خبره, خبره سنه",
  "two years, سنتين",
  "three years, تلات سنين, ثلاث سنوات",
  "four years, اربع سنين, اربع سنوات",
  "five years, خمس سنين, خمس سنوات",
  "six years, ست سنين",
  "seven years, سبع سنين",
  "eight years, تمن سنين, تمان سنين",
  "nine years, تسع سنين",
  "ten years, عشر سنين, عشر سنوات",
]

export type Marker = keyof typeof MARKER_PHRASES

export type Cue =
  | { type: Marker | "newGraduate" }
  | { type: "level"; level: JobLevel }
  | { type: "jobType"; jobType: JobType }
  | { type: "region"; cities: GovernorateId[] }
  | { type: "experience"; years: number }

const toEntries = (phrases: string, value: Cue) =>
  splitPhrases(phrases).map((phrase) => ({ phrase, value }))

const expandTable = <Key extends string>(table: Record<Key, string>, toCue: (key: Key) => Cue) =>
  (Object.keys(table) as Key[]).flatMap((key) => toEntries(table[key], toCue(key)))

export const CUE_PHRASES: PhraseEntry<Cue>[] = [
  ...expandTable(MARKER_PHRASES, (type) => ({ type })),
  ...expandTable(LEVEL_PHRASES, (level) => ({ type: "level", level })),
  ...expandTable(JOB_TYPE_PHRASES, (jobType) => ({ type: "jobType", jobType })),
  ...toEntries(NEW_GRADUATE_PHRASES, { type: "newGraduate" }),
  ...REGIONS.flatMap(([phrases, cities]) => toEntries(phrases, { type: "region", cities })),
  ...SPELLED_YEARS.flatMap((phrases, index) =>
    toEntries(phrases, { type: "experience", years: index + 1 }),
  ),
]
