import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import AboutMePrompt from "#components/AboutMePrompt/AboutMePrompt.tsx"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import ProgressBar from "#components/ProgressBar/ProgressBar.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import Skeleton from "#components/Skeleton/Skeleton.tsx"
import SkeletonGroup from "#components/Skeleton/SkeletonGroup.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useJobFit } from "#services/trackers/useAboutMe.ts"
import RequirementRow from "./RequirementRow.tsx"

const COLLAPSED_ROW_COUNT = 4

/** A job's requirements against About me. Offline, or for an ad with none, it renders nothing. */
const JobFitSection = ({ jobId }: { jobId: string }) => {
  const { t } = useTranslation("trackers")
  const navigation = useNavigation()
  const { data: fit, isLoading, isError, refetch } = useJobFit(jobId)
  const fullList = useDisclosure()

  if (isLoading)
    return (
      <SkeletonGroup>
        <Skeleton shape="tile" className="h-40" />
      </SkeletonGroup>
    )
  if (!fit && isError)
    return (
      <Banner
        tone="error"
        message={t("fit_failed")}
        action={{ label: t("retry"), onPress: () => void refetch() }}
      />
    )
  if (!fit || fit.requirements.length === 0) return null

  const { requirements, has_about_me: hasAboutMe } = fit
  const metCount = requirements.filter(({ status }) => status === "met").length
  const summary = t("fit_summary", { met: metCount, total: requirements.length })
  const isCollapsed = !fullList.isOpen && requirements.length > COLLAPSED_ROW_COUNT + 1
  const editAction = { label: t("about_title"), onPress: () => navigation.navigate("AboutMe") }

  return (
    <View className="gap-3">
      <SectionHeader
        title={t(hasAboutMe ? "fit_title" : "fit_title_unknown")}
        action={hasAboutMe ? editAction : undefined}
      />
      <Card variant="outline" className="gap-3.5">
        {hasAboutMe && (
          <View className="gap-2">
            <Text variant="label">{summary}</Text>
            <ProgressBar label={summary} value={metCount} max={requirements.length} />
          </View>
        )}
        {requirements.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined).map((requirement) => (
          <RequirementRow key={requirement.label} requirement={requirement} />
        ))}
        {isCollapsed && (
          <Button
            variant="text"
            size="medium"
            label={t("fit_show_all", { total: requirements.length })}
            onPress={fullList.open}
            className="-my-2"
          />
        )}
      </Card>
      {!hasAboutMe && <AboutMePrompt title={t("fit_prompt_title")} />}
    </View>
  )
}

export default JobFitSection
