import { useNavigation } from "@react-navigation/native"
import type { Job } from "@sekka/contract"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"
import IconButton from "#components/IconButton/IconButton.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import { useSafetyMenu } from "#components/ReportSheet/useSafetyMenu.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"

const HirerPostMenu = ({ job, hirerId }: { job: Job; hirerId: string }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const menu = useDisclosure()
  const { safetyItems, safetySheets } = useSafetyMenu({
    item: { type: "job", id: job.id },
    person: { id: hirerId, name: job.company },
    onBlocked: () => {
      if (navigation.isFocused()) navigation.goBack()
    },
  })
  return (
    <>
      <IconButton icon={Ellipsis} label={t("more_options")} onPress={menu.open} />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={job.company ?? job.title}
        items={safetyItems}
      />
      {safetySheets}
    </>
  )
}

export default HirerPostMenu
