import type { Service } from "@sekka/contract"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, ScrollView, View } from "react-native"
import { useImageViewer } from "#components/ImageViewer/useImageViewer.tsx"
import RemoteImage from "#components/RemoteImage/RemoteImage.tsx"
import Screen from "#components/Screen/Screen.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import Tag from "#components/Tag/Tag.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import type { ProfileDetails } from "#services/freelancers/profileForm.ts"
import ProfileBio from "./ProfileBio.tsx"
import ProfileIdentity from "./ProfileIdentity.tsx"
import ProfileStatistics from "./ProfileStatistics.tsx"
import ProfileTopBar, { TOP_BAR_HEIGHT } from "./ProfileTopBar.tsx"
import ServiceRow from "./ServiceRow.tsx"
import WorkSection from "./WorkSection.tsx"

const COVER_HEIGHT = 224
const EMPTY_COVER_HEIGHT = 112

interface ProfileViewProps {
  profile: ProfileDetails
  /** A control in the top bar's trailing corner. */
  action?: ReactNode
  footer: ReactNode
  onServicePress?: (service: Service) => void
  /** Further sections, after the skills. */
  children?: ReactNode
}

/** A profile as hirers see it. The owner's preview is the same view. */
const ProfileView = ({ profile, action, footer, onServicePress, children }: ProfileViewProps) => {
  const { bio, portfolio, services, concepts } = profile
  const { t } = useTranslation("freelancers")
  const { language } = useLanguage()
  const { viewer, openViewer } = useImageViewer(portfolio)
  const [isCoverHidden, setIsCoverHidden] = useState(false)
  const [cover] = portfolio
  const coverHeight = cover ? COVER_HEIGHT : EMPTY_COVER_HEIGHT

  return (
    <Screen footer={footer}>
      <ProfileTopBar title={profile.name} isSolid={isCoverHidden} action={action} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsCoverHidden(event.nativeEvent.contentOffset.y > coverHeight - TOP_BAR_HEIGHT)
        }
      >
        <View className="bg-brand-tint" style={{ height: coverHeight }}>
          {cover && (
            <Pressable
              role="button"
              aria-label={t("cover")}
              onPress={() => openViewer(cover)}
              className="flex-1 active:opacity-90"
            >
              <RemoteImage image={cover} size="large" />
            </Pressable>
          )}
        </View>
        <View className="gap-5 px-4 pb-6">
          <View className="gap-3">
            <ProfileIdentity profile={profile} />
            <ProfileStatistics profile={profile} />
            {bio !== "" && <ProfileBio bio={bio} />}
          </View>
          <WorkSection portfolio={portfolio} onItemPress={openViewer} />
          {services.length > 0 && (
            <View>
              <SectionHeader title={t("services")} />
              {services.map((service, index) => (
                <ServiceRow key={index} service={service} onPress={onServicePress} />
              ))}
            </View>
          )}
          {concepts.length > 0 && (
            <View className="gap-2">
              <SectionHeader title={t("skills")} />
              <View className="flex-row flex-wrap gap-1.5">
                {concepts.map(({ id, name }) => (
                  <Tag key={id} label={name[language]} />
                ))}
              </View>
            </View>
          )}
          {children}
        </View>
      </ScrollView>
      {viewer}
    </Screen>
  )
}

export default ProfileView
