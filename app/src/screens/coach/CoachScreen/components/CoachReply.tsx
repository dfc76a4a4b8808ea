import type { CoachMessage } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ReplyText from "#components/AssistantChat/ReplyText.tsx"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import FollowSearchButton from "#components/FollowSearchButton/FollowSearchButton.tsx"
import JobCard from "#components/JobCard/JobCard.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import type { SendMessage } from "#services/assistant/assistants.ts"
import AboutMeProposal from "./AboutMeProposal.tsx"

/** The About me question sits after the best cards: seen, without pushing them off the screen. */
const LEADING_CARD_COUNT = 2

interface CoachReplyProps {
  message: CoachMessage
  isLatest: boolean
  onSend: SendMessage<"coach">
}

const CoachReply = ({ message, isLatest, onSend }: CoachReplyProps) => {
  const { t } = useTranslation("coach")
  const { language } = useLanguage()
  const query = isLatest ? message.query : null
  const cards = message.jobs.map((job) => <JobCard key={job.id} job={job} reason={job.reason} />)

  return (
    <View className="gap-3">
      <ReplyText message={message} textLanguage={message.lang} />
      {query && (
        <ChipRow className="-my-1">
          {message.chips.map(({ id, label }) => (
            <Chip
              key={id}
              label={label[language]}
              onRemove={() =>
                onSend(t("without_chip", { label: label[language] }), {
                  command: { type: "search", query, without_chip_id: id },
                })
              }
            />
          ))}
        </ChipRow>
      )}
      {cards.slice(0, LEADING_CARD_COUNT)}
      {message.about_me && <AboutMeProposal additions={message.about_me} />}
      {cards.slice(LEADING_CARD_COUNT)}
      {query && message.chips.length > 0 && <FollowSearchButton query={query} />}
    </View>
  )
}

export default CoachReply
