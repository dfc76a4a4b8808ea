import { useNavigation } from "@react-navigation/native"
import { CARD_SAMPLE_COUNT, type OwnProfile } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import FreelancerSummary from "#components/FreelancerCard/FreelancerSummary.tsx"
import SampleGrid from "#components/SampleGrid/SampleGrid.tsx"

const CardPreview = ({ profile }: { profile: OwnProfile }) => {
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const handleOpenPreview = () => navigation.navigate("ProfilePreview")
  return (
    <Card className="gap-3">
      <FreelancerSummary freelancer={profile} />
      {profile.portfolio.length > 0 && (
        <SampleGrid
          items={profile.portfolio.slice(0, CARD_SAMPLE_COUNT)}
          onItemPress={handleOpenPreview}
        />
      )}
      <Button variant="tinted" size="medium" label={t("see_profile")} onPress={handleOpenPreview} />
    </Card>
  )
}

export default CardPreview
