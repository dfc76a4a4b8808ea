import { useNavigation } from "@react-navigation/native"
import {
  formatNumber,
  GOVERNORATE_NAMES,
  MAX_FREELANCER_COUNT,
  type BrowsePage,
} from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import type { BrowseSearch } from "../useBrowseSearch.ts"

const AREAS = ["nearby", "remote"] as const

const formatCount = (count: number) =>
  count > MAX_FREELANCER_COUNT ? `${formatNumber(MAX_FREELANCER_COUNT)}+` : formatNumber(count)

interface NoResultsProps {
  search: BrowseSearch
  alternatives: BrowsePage["alternatives"]
}

const NoResults = ({ search, alternatives }: NoResultsProps) => {
  const { t } = useTranslation("freelancers")
  const { language } = useLanguage()
  const navigation = useNavigation()
  const areas = AREAS.filter((area) => alternatives?.[area])

  if (alternatives && areas.length > 0) {
    return (
      <EmptyState
        illustration="people"
        title={t("nobody_in_city", { city: GOVERNORATE_NAMES[alternatives.city][language] })}
        message={t("nobody_in_city_hint")}
      >
        <View className="mt-2 gap-2">
          {areas.map((area, index) => (
            <Button
              key={area}
              variant={index === 0 ? "primary" : "outline"}
              label={t(`show_${area}`, { total: formatCount(alternatives[area]) })}
              onPress={() => search.setArea(area)}
            />
          ))}
        </View>
      </EmptyState>
    )
  }

  return (
    <EmptyState
      illustration="search"
      title={t("no_results")}
      message={t("no_results_hint")}
      action={{ label: t("post_job"), onPress: () => navigation.navigate("PostJob", {}) }}
    >
      {Object.values(search.filters).some(Boolean) && (
        <Button variant="text" label={t("show_everyone")} onPress={search.clearSearch} />
      )}
    </EmptyState>
  )
}

export default NoResults
