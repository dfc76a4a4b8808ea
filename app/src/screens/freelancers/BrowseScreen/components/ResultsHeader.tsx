import { formatNumber, freelancerSortSchema, MAX_FREELANCER_COUNT } from "@sekka/contract"
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import Button from "#components/Button/Button.tsx"
import RadioRow from "#components/RadioRow/RadioRow.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { colors } from "#theme/tokens.ts"
import type { BrowseSearch } from "../useBrowseSearch.ts"

interface ResultsHeaderProps {
  search: BrowseSearch
  count: number
  isUpdating: boolean
}

const ResultsHeader = ({
  search: { sort = "match", setSort },
  count,
  isUpdating,
}: ResultsHeaderProps) => {
  const { t } = useTranslation("freelancers")
  const sortSheet = useDisclosure()
  const sortLabel = t(`sort_${sort}`)

  return (
    <View className="flex-row items-center">
      <View className="flex-1 flex-row items-center gap-2">
        <Text role="heading" aria-live="polite" variant="cardTitle" className="shrink">
          {count > MAX_FREELANCER_COUNT
            ? t("result_count_capped", { limit: formatNumber(MAX_FREELANCER_COUNT) })
            : t("result_count", { count })}
        </Text>
        {isUpdating && (
          <ActivityIndicator aria-label={t("loading")} size="small" color={colors.brand} />
        )}
      </View>
      <Button
        variant="text"
        size="medium"
        icon={ArrowUpDown}
        label={sortLabel}
        accessibilityLabel={`${t("sort_title")}: ${sortLabel}`}
        onPress={sortSheet.open}
        className="-me-3"
      />
      <Sheet isOpen={sortSheet.isOpen} onClose={sortSheet.close} title={t("sort_title")}>
        <View role="radiogroup" aria-label={t("sort_title")}>
          {freelancerSortSchema.options.map((option) => (
            <RadioRow
              key={option}
              label={t(`sort_${option}`)}
              description={t(`sort_${option}_hint`)}
              isSelected={option === sort}
              onPress={() => {
                sortSheet.close()
                setSort(option)
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  )
}

export default ResultsHeader
