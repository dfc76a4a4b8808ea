import type { OwnProfile } from "@sekka/contract"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import { useOwnProfile } from "#services/freelancers/useOwnProfile.ts"
import ProfileSkeleton from "./ProfileSkeleton.tsx"

interface OwnProfileLoaderProps {
  children: (profile: OwnProfile) => ReactNode
}

/** Shows a loading, offline or error screen until the signed-in person's profile is at hand. */
const OwnProfileLoader = ({ children }: OwnProfileLoaderProps) => {
  const { t } = useTranslation("freelancers")
  const query = useOwnProfile()
  if (query.data) return children(query.data)
  return (
    <Screen header={<ScreenHeader title={t("editor_title")} />}>
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {children}
      </QueryView>
    </Screen>
  )
}

export default OwnProfileLoader
