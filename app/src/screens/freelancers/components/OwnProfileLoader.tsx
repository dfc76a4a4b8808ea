import type { OwnProfile } from "@sekka/contract"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import PendingScreen from "#components/PendingScreen/PendingScreen.tsx"
import { useOwnProfile } from "#services/freelancers/useOwnProfile.ts"
import ProfileSkeleton from "./ProfileSkeleton.tsx"

interface OwnProfileLoaderProps {
  children: (profile: OwnProfile) => ReactNode
}

/** Shows a loading, offline or error screen until the signed-in person's profile has loaded. */
const OwnProfileLoader = ({ children }: OwnProfileLoaderProps) => {
  const { t } = useTranslation("freelancers")
  const query = useOwnProfile()
  if (query.data) return children(query.data)
  return <PendingScreen title={t("editor_title")} query={query} skeleton={<ProfileSkeleton />} />
}

export default OwnProfileLoader
