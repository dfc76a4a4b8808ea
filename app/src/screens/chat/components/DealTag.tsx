import type { Conversation } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import Tag from "#components/Tag/Tag.tsx"
import { getDealStatus } from "../dealStatus.ts"

const DealTag = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const { labelKey, tone, icon } = getDealStatus(conversation)
  return <Tag label={t(labelKey)} tone={tone} icon={icon} />
}

export default DealTag
