import type { PortfolioItem } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import PortfolioUploader from "#components/PortfolioUploader/PortfolioUploader.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import Text from "#components/Text/Text.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import { useProfileMutation } from "#services/freelancers/useOwnProfile.ts"
import SampleForm from "./SampleForm.tsx"

const PortfolioEditor = ({ items }: { items: PortfolioItem[] }) => {
  const { t } = useTranslation("freelancers")
  const sheets = useSheetGroup<"edit" | "delete">()
  const deletion = useProfileMutation("deletePortfolioItem")
  const [selectedId, setSelectedId] = useState<string>()
  const position = items.findIndex((item) => item.id === selectedId)
  const selectedItem = items[position]

  const handleItemPress = (item: PortfolioItem) => {
    setSelectedId(item.id)
    sheets.open("edit")
  }

  return (
    <View className="gap-2">
      <PortfolioUploader items={items} onItemPress={handleItemPress} />
      <Text variant="caption" color="muted">
        {t(items.length > 0 ? "portfolio_hint" : "portfolio_privacy")}
      </Text>
      {selectedItem && (
        <>
          <Sheet {...sheets.getProps("edit")} title={t("sample_edit")}>
            <SampleForm
              item={selectedItem}
              position={position}
              itemCount={items.length}
              onSaved={sheets.close}
              onDelete={() => sheets.open("delete")}
            />
          </Sheet>
          <ConfirmSheet
            {...sheets.getProps("delete")}
            title={t("sample_delete_title")}
            message={t("sample_delete_message")}
            confirmLabel={t("delete")}
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate({ params: { id: selectedItem.id } })}
          />
        </>
      )}
    </View>
  )
}

export default PortfolioEditor
