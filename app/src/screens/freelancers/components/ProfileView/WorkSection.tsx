import type { PortfolioItem } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import SampleGrid from "#components/SampleGrid/SampleGrid.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"

const ROW_LENGTH = 3

interface WorkSectionProps {
  portfolio: PortfolioItem[]
  onItemPress: (item: PortfolioItem) => void
}

const WorkSection = ({ portfolio, onItemPress }: WorkSectionProps) => {
  const { t } = useTranslation("freelancers")
  const expansion = useDisclosure()
  if (portfolio.length === 0) return null

  const isCollapsed = portfolio.length > ROW_LENGTH && !expansion.isOpen
  // The collapsed row skips the cover, which is already on screen.
  const items = isCollapsed ? portfolio.slice(1, ROW_LENGTH + 1) : portfolio
  const expandAction = { label: t("see_all", { total: portfolio.length }), onPress: expansion.open }
  return (
    <View className="gap-3">
      <SectionHeader title={t("work")} action={isCollapsed ? expandAction : undefined} />
      <SampleGrid items={items} aspectRatio={1.1} onItemPress={onItemPress} />
    </View>
  )
}

export default WorkSection
