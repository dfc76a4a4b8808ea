import { useNavigation } from "@react-navigation/native"
import type { Person } from "@sekka/contract"
import Ban from "lucide-react-native/icons/ban"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"
import BlockSheet from "#components/BlockSheet/BlockSheet.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"

const ProfileMenu = ({ person }: { person: Pick<Person, "id" | "name"> }) => {
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const sheets = useSheetGroup<"menu" | "block">()
  return (
    <>
      <IconButton
        variant="floating"
        icon={Ellipsis}
        label={t("more_options")}
        onPress={() => sheets.open("menu")}
      />
      <MenuSheet
        {...sheets.getProps("menu")}
        title={person.name ?? t("more_options")}
        items={[
          {
            label: t("block"),
            icon: Ban,
            isDestructive: true,
            onPress: () => sheets.open("block"),
          },
        ]}
      />
      <BlockSheet
        {...sheets.getProps("block")}
        person={person}
        onBlocked={() => navigation.goBack()}
      />
    </>
  )
}

export default ProfileMenu
