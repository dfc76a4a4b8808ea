import { mergeAboutMe, toAboutMeInput, type AboutMe } from "@sekka/contract"
import { isEqual } from "es-toolkit"
import { useTranslation } from "react-i18next"
import AboutMeSummary from "#components/AboutMeSummary/AboutMeSummary.tsx"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import Text from "#components/Text/Text.tsx"
import { useAboutMe, useAddToAboutMe } from "#services/trackers/useAboutMe.ts"

/** What the coach read about the person. Nothing reaches About me until they confirm it. */
const AboutMeProposal = ({ additions }: { additions: AboutMe }) => {
  const { t } = useTranslation("coach")
  const { data: aboutMe } = useAboutMe()
  const addition = useAddToAboutMe()

  if (addition.isSuccess) return <Banner tone="success" message={t("about_me_saved")} />
  const isAlreadyKnown = aboutMe && isEqual(mergeAboutMe(aboutMe, additions), aboutMe)
  if (isAlreadyKnown) return null

  return (
    <Card variant="outline" className="gap-3">
      <Text variant="label">{t("about_me_question")}</Text>
      <AboutMeSummary aboutMe={additions} />
      <Button
        variant="outline"
        size="medium"
        label={t("about_me_save")}
        isLoading={addition.isPending}
        onPress={() => addition.mutate({ body: toAboutMeInput(additions) })}
      />
    </Card>
  )
}

export default AboutMeProposal
