import type { ReportDetails } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import { useImageViewer } from "#components/ImageViewer/useImageViewer.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import Paragraphs from "#components/Paragraphs/Paragraphs.tsx"
import QuestionList from "#components/QuestionList/QuestionList.tsx"
import SampleGrid from "#components/SampleGrid/SampleGrid.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import StarRating from "#components/StarRating/StarRating.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useOpenPage } from "#services/pageViewer/useOpenPage.ts"
import ChatEvidence from "./ChatEvidence.tsx"

interface TitledTextProps {
  title: string | null
  subtitle: string | null
  body: string
}

const TitledText = ({ title, subtitle, body }: TitledTextProps) => (
  <>
    <View>
      <Text isUserText align="start" variant="cardTitle">
        {title}
      </Text>
      {subtitle ? (
        <Text isUserText align="start" variant="small" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
    {body !== "" && <Paragraphs text={body} />}
  </>
)

const OriginalPageButton = ({ url }: { url: string }) => {
  const { t } = useTranslation("trackers")
  const openPage = useOpenPage()
  return (
    <Button
      variant="outline"
      size="medium"
      label={t("open_original")}
      onPress={() => void openPage(url)}
    />
  )
}

const EvidenceText = ({ report }: { report: ReportDetails }) => {
  const { formatMoney } = useFormatters()
  const { evidence } = report

  switch (evidence.type) {
    case "chat":
      return <ChatEvidence evidence={evidence} reporterId={report.reporter_id} />
    case "profile":
      return (
        <>
          <TitledText title={evidence.name} subtitle={evidence.headline} body={evidence.bio} />
          {evidence.services.length > 0 && (
            <View>
              {evidence.services.map(({ name, price_egp: priceEgp }, index) => (
                <ListRow key={index} hasDivider label={name} value={formatMoney(priceEgp)} />
              ))}
            </View>
          )}
        </>
      )
    case "application":
      return (
        <>
          <TitledText
            title={evidence.job_title}
            subtitle={formatMoney(evidence.price_egp)}
            body={evidence.note}
          />
          <QuestionList
            questions={evidence.answers.map(({ question }) => question)}
            answers={evidence.answers.map(({ answer }) => answer)}
          />
        </>
      )
    case "job":
      return (
        <>
          <TitledText
            title={evidence.title}
            subtitle={evidence.company}
            body={evidence.description}
          />
          {evidence.questions.length > 0 && <QuestionList questions={evidence.questions} />}
          {evidence.original_url !== null && <OriginalPageButton url={evidence.original_url} />}
        </>
      )
    case "review":
      return (
        <>
          <StarRating variant="stars" size={18} value={evidence.stars} />
          <Paragraphs text={evidence.comment} />
        </>
      )
    case "coach_reply":
      return <Paragraphs text={evidence.text} />
  }
}

const EvidenceSection = ({ report }: { report: ReportDetails }) => {
  const { t } = useTranslation("account")
  const { viewer, openViewer } = useImageViewer(report.images)
  return (
    <View className="gap-2">
      <View>
        <SectionHeader title={t("evidence_title")} />
        <Text variant="caption" color="muted">
          {t("evidence_hint")}
        </Text>
      </View>
      <Card variant="outline" className="gap-3">
        <EvidenceText report={report} />
        {report.images.length > 0 && <SampleGrid items={report.images} onItemPress={openViewer} />}
      </Card>
      {viewer}
    </View>
  )
}

export default EvidenceSection
