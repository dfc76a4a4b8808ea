import type { FreelancerCard } from "@sekka/contract"
import Sprout from "lucide-react-native/icons/sprout"
import { useTranslation } from "react-i18next"
import StarRating from "#components/StarRating/StarRating.tsx"
import Tag from "#components/Tag/Tag.tsx"

interface FreelancerRatingProps {
  freelancer: Pick<FreelancerCard, "rating_avg" | "review_count">
}

const FreelancerRating = ({ freelancer }: FreelancerRatingProps) => {
  const { t } = useTranslation("freelancers")
  if (freelancer.rating_avg === null)
    return <Tag tone="success" icon={Sprout} label={t("newcomer")} />
  return (
    <StarRating
      value={freelancer.rating_avg}
      caption={`(${t("review_count", { count: freelancer.review_count })})`}
    />
  )
}

export default FreelancerRating
