import {
  formatNumber,
  GOVERNORATE_NAMES,
  type JobQuery,
  type LocalizedText,
  type QueryChip,
} from "@sekka/contract"
import { getTown } from "../places/geography.ts"
import { getConcept } from "../vocabulary/vocabulary.ts"
import { JOB_TYPE_LABELS, LEVEL_LABELS, ON_SITE_LABEL, REMOTE_LABEL } from "./labels.ts"
import { hasSubject } from "./parseJobQuery.ts"

type ListField = {
  [Field in keyof JobQuery]: JobQuery[Field] extends string[] ? Field : never
}[keyof JobQuery]

interface RemovableChip extends QueryChip {
  /** The fields of the query as they are without this chip. */
  remainder: Partial<JobQuery>
}

const getConceptName = (id: string) => getConcept(id)?.name

const negateLabel = (label: LocalizedText | undefined) =>
  label && { en: `Not ${label.en}`, ar: `مش ${label.ar}` }

const formatMinPay = (amount: number): LocalizedText => ({
  en: `From EGP ${formatNumber(amount)}`,
  ar: `من ${formatNumber(amount)} ج.م`,
})

const listRemovableChips = (query: JobQuery): RemovableChip[] => {
  const createListChips = <Field extends ListField>(
    field: Field,
    getLabel: (value: JobQuery[Field][number]) => LocalizedText | undefined,
  ) =>
    query[field].flatMap((value) => {
      const label = getLabel(value)
      const remainder = { [field]: query[field].filter((other) => other !== value) }
      return label ? [{ id: `${field}:${value}`, label, remainder }] : []
    })

  const { remote, level, min_pay: minPay } = query
  return [
    ...createListChips("concepts", getConceptName),
    // Next to a known subject, unknown words only break ties, so they are not shown as understood.
    ...(hasSubject(query) ? [] : createListChips("keywords", (word) => ({ en: word, ar: word }))),
    ...createListChips("background", getConceptName),
    ...createListChips("towns", (townId) => getTown(townId)?.name),
    ...createListChips("cities", (city) => GOVERNORATE_NAMES[city]),
    remote !== null && {
      id: "remote",
      label: remote ? REMOTE_LABEL : ON_SITE_LABEL,
      remainder: { remote: null },
    },
    level !== null && {
      id: "level",
      label: LEVEL_LABELS[level],
      remainder: { level: null, experience_years: null },
    },
    ...createListChips("job_types", (jobType) => JOB_TYPE_LABELS[jobType]),
    minPay !== null && { id: "min_pay", label: formatMinPay(minPay), remainder: { min_pay: null } },
    ...createListChips("exclusions", (id) => negateLabel(getConceptName(id))),
    ...createListChips("excluded_cities", (city) => negateLabel(GOVERNORATE_NAMES[city])),
  ].filter((chip) => chip !== false)
}

export const listQueryChips = (query: JobQuery): QueryChip[] =>
  listRemovableChips(query).map(({ id, label }) => ({ id, label }))

/** Returns the query without one of its chips. An unknown `chipId` changes nothing. */
export const removeQueryChip = (query: JobQuery, chipId: string): JobQuery => {
  const chip = listRemovableChips(query).find(({ id }) => id === chipId)
  const remainder = { ...query, ...chip?.remainder }
  // Keywords that had no chips must not become the whole search.
  return hasSubject(query) && !hasSubject(remainder) ? { ...remainder, keywords: [] } : remainder
}
