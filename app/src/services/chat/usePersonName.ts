import type { Person } from "@sekka/contract"
import { useTranslation } from "react-i18next"

// "Abd" and "Abu" are only the first half of a given name.
const GIVEN_NAME = /^(?:(?:عبد|[أا]بو|[أا]م|abd(?:\s?el|ul)?|abo?u)\s)?\S+/i

export const usePersonName = ({ name }: Person) => {
  const { t } = useTranslation("chat")
  const fullName = name ?? t("deleted_account")
  return { fullName, givenName: name?.match(GIVEN_NAME)?.[0] ?? fullName }
}
