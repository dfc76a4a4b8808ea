import { Fragment } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Text from "#components/Text/Text.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import LegalSheet, { type LegalDocument } from "./LegalSheet.tsx"

const DOCUMENT_NAMES: LegalDocument[] = ["terms", "privacy"]

/** Lets a person read the terms and the privacy text before they have an account. */
const LegalNotice = () => {
  const { t } = useTranslation("account")
  const sheets = useSheetGroup<LegalDocument>()
  return (
    <View>
      <Text variant="caption" color="muted" align="center">
        {t("legal_notice")}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {DOCUMENT_NAMES.map((name) => (
          <Fragment key={name}>
            <Button
              variant="text"
              size="medium"
              label={t(name)}
              onPress={() => sheets.open(name)}
            />
            <LegalSheet {...sheets.getProps(name)} name={name} />
          </Fragment>
        ))}
      </View>
    </View>
  )
}

export default LegalNotice
