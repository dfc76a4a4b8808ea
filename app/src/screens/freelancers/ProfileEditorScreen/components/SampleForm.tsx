import { captionSchema, PROFILE_LIMITS, type PortfolioItem } from "@sekka/contract"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { z } from "zod"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import RemoteImage from "#components/RemoteImage/RemoteImage.tsx"
import Text from "#components/Text/Text.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { useProfileMutation } from "#services/freelancers/useOwnProfile.ts"

const formSchema = z.object({ caption: captionSchema })

interface SampleFormProps {
  item: PortfolioItem
  position: number
  itemCount: number
  onSaved: () => void
  onDelete: () => void
}

const SampleForm = ({
  item,
  position: savedPosition,
  itemCount,
  onSaved,
  onDelete,
}: SampleFormProps) => {
  const { t } = useTranslation("freelancers")
  const update = useProfileMutation("updatePortfolioItem")
  const [position, setPosition] = useState(savedPosition)
  const { form, submit } = useSchemaForm(formSchema, {
    defaultValues: { caption: item.caption },
    draftKey: `sample:${item.id}`,
    onSubmit: ({ caption }) =>
      update.mutateAsync({ params: { id: item.id }, body: { caption, position } }).then(onSaved),
  })
  const isCover = position === 0

  return (
    <View className="gap-4">
      <View className="flex-row gap-3">
        <View className="h-24 w-24 overflow-hidden rounded-control">
          <RemoteImage image={item} />
        </View>
        <View className="flex-1 gap-2">
          <View className="flex-row items-center">
            <IconButton
              variant="outline"
              icon={ChevronLeft}
              isMirrored
              label={t("move_earlier")}
              isDisabled={isCover}
              onPress={() => setPosition(position - 1)}
            />
            <Text aria-live="polite" variant="label" align="center" className="flex-1">
              {t("position_of_total", { position: position + 1, total: itemCount })}
            </Text>
            <IconButton
              variant="outline"
              icon={ChevronRight}
              isMirrored
              label={t("move_later")}
              isDisabled={position === itemCount - 1}
              onPress={() => setPosition(position + 1)}
            />
          </View>
          <Button
            variant="tinted"
            size="medium"
            label={t(isCover ? "is_cover" : "make_cover")}
            isDisabled={isCover}
            onPress={() => setPosition(0)}
          />
        </View>
      </View>
      <FormTextField
        control={form.control}
        name="caption"
        label={t("caption")}
        placeholder={t("caption_placeholder")}
        counterLimit={PROFILE_LIMITS.captionLength}
        onSubmitEditing={submit}
      />
      <View className="flex-row gap-2">
        <Button variant="outline" icon={Trash} label={t("delete")} onPress={onDelete} />
        <Button
          label={t("save")}
          isLoading={update.isPending}
          onPress={submit}
          className="flex-1"
        />
      </View>
    </View>
  )
}

export default SampleForm
