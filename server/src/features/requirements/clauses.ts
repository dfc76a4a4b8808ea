const capitalize = (words: string) => words.replace(/(^|\|)\w/g, (start) => start.toUpperCase())

/** Words that open a list item. They reveal its start in an ad that has lost its line breaks. */
const ITEM_OPENER = capitalize(
  "strong|excellent|good|very good|solid|proven|basic|advanced|deep|in-depth|exceptional|" +
    "hands-on|previous|prior|minimum|at least|must|experience|knowledge|working knowledge|" +
    "ability|able|proficiency|proficient|familiarity|familiar|understanding|exposure|fluent|" +
    "fluency|bachelor|willingness|flexible|requirements?|qualifications|responsibilities|" +
    "benefits|nice to have|preferred|what we|what you|about us|who you are",
)

export const DUTY_VERB =
  "administer|advise|analy[sz]e|answer|assist|build|collaborate|communicate|conduct|" +
  "coordinate|create|define|deliver|design|develop|draft|edit|ensure|evaluate|execute|" +
  "follow up|generate|handle|identify|implement|improve|inspect|install|lead|maintain|manage|" +
  "monitor|negotiate|operate|optimi[sz]e|organi[sz]e|oversee|participate|perform|plan|prepare|" +
  "present|produce|promote|provide|reconcile|record|resolve|respond|review|sell|supervise|" +
  "greet|issue|receive|repair|serve|take|visit|welcome|automate|animate|explain|" +
  "teach|track|train|translate|troubleshoot|write"

const FUNCTION_WORD = "and|or|with|in|of|an?|the|to|for|have|has|as|is|on|years?|very|user"
const AFTER_CONTENT_WORD = String.raw`(?<=\b[a-z-]{2,30}\)? {1,3})(?<!\b(?:${FUNCTION_WORD}) {1,3})`

const CLAUSE_BREAK = new RegExp(
  [
    String.raw`[\n•·●▪◦✓✔;؛]`,
    String.raw`(?<!\b(?:[A-Za-z]|Sr|Jr|Sc|Dr|[Mm]in|etc|vs))[.!?؟](?=\s|$|[A-Z][a-z]{2})`,
    String.raw`(?<=\b[a-z]{3,30}\)?)(?=[A-Z][a-z]{2})`,
    String.raw`(?<=[a-z]{4})(?=\d[\d+ –-]{0,6}years)`,
    String.raw`(?<=\b(?:field|discipline|equivalent)) (?=\d)`,
    String.raw`(?<=[A-Za-z)])(?=(?:${ITEM_OPENER})\b)`,
    String.raw`${AFTER_CONTENT_WORD}(?=(?:${ITEM_OPENER})\b|(?:${capitalize(DUTY_VERB)}),? [a-z])`,
  ].join("|"),
  "u",
)

const LEADING_MARKER = /^(?:[^\p{L}\p{N}(.]|\.(?!net)|\d{1,2}(?:[.)]|-(?! ?\d))(?!\d))+/iu
const SPLIT_SURROGATE_PAIR = /\p{Surrogate}$/u

/** Splits an ad or a CV into its sentences and list items, each a verbatim part of `text`. */
export const splitClauses = (text: string) =>
  text
    .split(CLAUSE_BREAK)
    .map((clause) => clause.replace(LEADING_MARKER, "").trim())
    .filter((clause) => /\p{L}/u.test(clause))

/** Returns at most `maxLength` characters of whole words of `clause`, keeping `focusIndex` in. */
export const excerptClause = (clause: string, focusIndex: number, maxLength: number) => {
  if (clause.length <= maxLength) return clause
  const isFocusNearStart = focusIndex < maxLength * 0.7
  const start = isFocusNearStart ? 0 : clause.lastIndexOf(" ", focusIndex - maxLength / 3) + 1
  const excerpt = clause.slice(start, start + maxLength + 1)
  if (excerpt.length <= maxLength) return excerpt
  return excerpt
    .slice(0, excerpt.lastIndexOf(" "))
    .replace(SPLIT_SURROGATE_PAIR, "")
    .replace(/(?:[,،(]| and| or| to| of| the| in| with)+$/, "")
}
