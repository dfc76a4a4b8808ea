/** One way to write the same sound in both scripts. "<" and ">" mark the ends of a word. */
export interface SpellingRule {
  latin: string
  arabic: string
  cost: number
}

const USUAL = 0
const COMMON = 0.04
const RARE = 0.14

/** Latin spellings, Arabic spellings, cost. Spaces separate alternatives and "_" is no letter. */
type RuleRow = [string, string, number]

const SHARED_ROWS: RuleRow[] = [
  ["<", "<", USUAL],
  [">", ">", USUAL],
  ["b bb p pp", "ب", USUAL],
  ["t tt", "ت", USUAL],
  ["d dd", "د", USUAL],
  ["f ff v ph", "ف", USUAL],
  ["g gg j", "ج", USUAL],
  ["h", "ه", USUAL],
  ["k kk c cc ck q", "ك", USUAL],
  ["l ll", "ل", USUAL],
  ["m mm", "م", USUAL],
  ["n nn", "ن", USUAL],
  ["r rr", "ر", USUAL],
  ["s ss", "س", USUAL],
  ["sh ch", "ش", USUAL],
  ["th", "ث", USUAL],
  ["x", "كس", USUAL],
  ["z zz", "ز", USUAL],
  ["w ww o oo ou u", "و", USUAL],
  ["y yy i ee ei ie", "ي", USUAL],
  ["a aa", "ا", USUAL],
  ["e ea ai ay ey", "ي", COMMON],
  ["<e <i <o <u", "<ا", USUAL],
  ["a e i o u", "_", 0.02],
  ["ou", "_", COMMON],
]

const FRANCO_ROWS: RuleRow[] = [
  ["2", "ق ا ء ي و", USUAL],
  ["3", "ع", USUAL],
  ["4", "ش", USUAL],
  ["5 kh", "خ", USUAL],
  ["6", "ط", USUAL],
  ["7", "ح", USUAL],
  ["8 gh", "غ", USUAL],
  ["9", "ص ق", USUAL],
  ["q qq 22", "ق", USUAL],
  ["a> ah> eh>", "ه>", USUAL],
  ["et> it> at> t> e>", "ه>", COMMON],
  ["a>", "اء> ي>", COMMON],
  ["t tt", "ط", 0.02],
  ["s ss", "ص", 0.02],
  ["d dd", "ض", 0.02],
  ["h", "ح", COMMON],
  ["z", "ظ ذ", COMMON],
  ["k kk 8", "ق", COMMON],
  ["3", "غ", COMMON],
  ["7", "خ", RARE],
  ["s t", "ث", RARE],
  ["d th", "ذ ظ", RARE],
  ["g", "ق", RARE],
  ["a aa e o", "ع", RARE],
  ["a aa", "عا", RARE],
  ["<a", "<قا <ق", RARE],
  ["_", "ا ي", 0.2],
]

const LOAN_WORD_ROWS: RuleRow[] = [
  ["c sc", "س", USUAL],
  ["s ss", "ز", COMMON],
  ["cc xc", "كس", USUAL],
  ["x", "كز جز", COMMON],
  ["ch tch", "تش", USUAL],
  ["ch", "ك", COMMON],
  ["ti ci si ssi", "ش", USUAL],
  ["tu", "تش ش", COMMON],
  ["si su dg gu", "ج", COMMON],
  ["g", "غ", COMMON],
  ["th", "س ز ت ذ", COMMON],
  ["wh ow oa au aw ew", "و", USUAL],
  ["ou ow", "او", USUAL],
  ["u ew eau", "يو", USUAL],
  ["i y igh", "اي", USUAL],
  ["<e <i <a", "<اي", COMMON],
  ["<o <au <u", "<او", USUAL],
  ["a", "ي", COMMON],
  ["a", "و", 0.08],
  ["u o", "ا", COMMON],
  ["e", "ا", RARE],
  ["a>", "ه>", COMMON],
  ["e>", "يه>", COMMON],
  ["gn", "ن", USUAL],
  ["h gh ea", "_", RARE],
  ["_", "ي و", RARE],
]

const listSpellings = (spellings: string) =>
  spellings.split(" ").map((spelling) => spelling.replace("_", ""))

const expandRows = (rows: RuleRow[]): SpellingRule[] =>
  rows.flatMap(([latinSpellings, arabicSpellings, cost]) =>
    listSpellings(latinSpellings).flatMap((latin) =>
      listSpellings(arabicSpellings).map((arabic) => ({ latin, arabic, cost })),
    ),
  )

/** Arabic in Latin letters and digits: mo7aseb. */
export const FRANCO_RULES = expandRows([...SHARED_ROWS, ...FRANCO_ROWS])

/** English in Arabic letters: ريسبشن. */
export const LOAN_WORD_RULES = expandRows([...SHARED_ROWS, ...LOAN_WORD_ROWS])

/** The Latin letters that each folded Arabic letter name can mean, for acronyms such as اتش ار. */
export const LETTERS_BY_NAME = new Map(
  `ايه:a اي:aei بي:bp سي:c دي:d اف:f جي:gj اتش:h جيه:j كي:k كيه:k ال:l ام:m ان:n او:o كيو:q
   ار:r اس:s تي:t يو:u في:v دبليو:w اكس:x واي:y زد:z`
    .split(/\s+/)
    .map((pair) => pair.split(":") as [string, string]),
)
