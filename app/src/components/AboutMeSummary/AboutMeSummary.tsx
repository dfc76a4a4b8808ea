import { SPOKEN_LANGUAGE_NAMES, type AboutMe } from "@sekka/contract"
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import Clock from "lucide-react-native/icons/clock"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import Languages from "lucide-react-native/icons/languages"
import Wrench from "lucide-react-native/icons/wrench"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"

/** Lists the filled-in parts of an About me, such as one read from a CV and awaiting a tap. */
const AboutMeSummary = ({ aboutMe }: { aboutMe: AboutMe }) => {
  const { t } = useTranslation("trackers")
  const { language } = useLanguage()
  const yearCount = aboutMe.experience_years
  const years = yearCount ? t("years_of_experience", { count: yearCount }) : t("no_experience_yet")
  const spokenLanguages = aboutMe.languages.map(
    ({ id, level }) => `${SPOKEN_LANGUAGE_NAMES[id][language]} (${t(`level_${level}`)})`,
  )

  const facts = [
    { icon: GraduationCap, text: aboutMe.education },
    { icon: Clock, text: yearCount === null ? "" : years },
    { icon: BriefcaseBusiness, text: aboutMe.experience },
    { icon: Wrench, text: aboutMe.skills.map(({ name }) => name[language]).join(" · ") },
    { icon: Languages, text: spokenLanguages.join(" · ") },
  ]

  return (
    <View className="gap-2">
      {facts.map(
        ({ icon, text }, index) =>
          text !== "" && (
            <View key={index} className="flex-row gap-2.5">
              <Icon icon={icon} size={17} color="brand" className="mt-0.5" />
              <Text variant="small" isUserText align="start" className="flex-1">
                {text}
              </Text>
            </View>
          ),
      )}
    </View>
  )
}

export default AboutMeSummary
