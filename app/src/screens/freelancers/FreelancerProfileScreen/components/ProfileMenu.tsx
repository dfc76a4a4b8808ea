import { useNavigation } from "@react-navigation/native"
import type { Person } from "@sekka/contract"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"
import IconButton from "#components/IconButton/IconButton.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import { useSafetyMenu } from "#components/ReportSheet/useSafetyMenu.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"

const ProfileMenu = ({ person }: { person: Pick<Person, "id" | "name"> }) => {
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const menu = useDisclosure()
  const { safetyItems, safetySheets } = useSafetyMenu({
    item: { type: "profile", id: person.id },
    person,
    onBlocked: () => {
      if (navigation.isFocused()) navigation.goBack()
    },
  })
  return (
    <>
      <IconButton
        variant="floating"
        icon={Ellipsis}
        label={t("more_options")}
        onPress={menu.open}
      />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={person.name ?? t("more_options")}
        items={safetyItems}
      />
      {safetySheets}
    </>
  )
}

export default ProfileMenu
