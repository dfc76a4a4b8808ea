import type { Job } from "@sekka/contract"
import Check from "lucide-react-native/icons/check"
import Globe from "lucide-react-native/icons/globe"
import Lock from "lucide-react-native/icons/lock"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ComponentProps } from "react"
import { compact } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Tag from "#components/Tag/Tag.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"

const JobTags = ({ job }: { job: Job }) => {
  const { t } = useTranslation("jobs")
  const pay = useFormatters().formatPay(job)
  const tags = compact<ComponentProps<typeof Tag> | false>([
    job.status === "closed" && { label: t("closed"), icon: Lock },
    pay !== null && { label: pay },
    job.fits_rate && { label: t("fits_rate"), tone: "success", icon: Check },
    job.scam_signs.length > 0 && { label: t("possible_scam"), tone: "brand", icon: TriangleAlert },
    job.eligibility !== "eligible" && {
      label: t(`eligibility_${job.eligibility}`),
      tone: "warning",
      icon: Globe,
    },
  ])
  if (tags.length === 0) return null

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  )
}

export default JobTags
