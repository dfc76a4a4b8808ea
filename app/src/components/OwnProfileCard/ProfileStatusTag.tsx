import type { OwnProfile } from "@sekka/contract"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useTranslation } from "react-i18next"
import Tag from "#components/Tag/Tag.tsx"
import { getProfileStatus } from "#services/freelancers/profileStatus.ts"

const ProfileStatusTag = ({ profile }: { profile: OwnProfile }) => {
  const { t } = useTranslation("freelancers")
  const status = getProfileStatus(profile)
  if (status === "published")
    return <Tag tone="success" icon={Eye} label={t("status_published")} className="shrink" />
  return (
    <Tag
      tone="warning"
      icon={EyeOff}
      label={t(status === "paused" ? "status_paused" : "status_draft")}
      className="shrink"
    />
  )
}

export default ProfileStatusTag
