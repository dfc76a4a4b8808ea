import { BottomSheetModalProvider } from "@gorhom/bottom-sheet"
import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type Theme,
} from "@react-navigation/native"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "#hooks/useLanguage.ts"
import { colors } from "#theme/tokens.ts"

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.brand,
    background: colors.white,
    card: colors.white,
    text: colors.ink,
    border: colors.hairline,
    notification: colors.brand,
  },
}

interface NavigationRootProps<Params extends object> extends PropsWithChildren {
  linking?: LinkingOptions<Params>
  initialState?: InitialState
}

/** Sheets render in a portal, whose host is here so that they can navigate. */
const NavigationRoot = <Params extends object>({
  children,
  ...props
}: NavigationRootProps<Params>) => {
  const { t } = useTranslation()
  const { direction } = useLanguage()
  return (
    <NavigationContainer
      theme={THEME}
      direction={direction}
      documentTitle={{ formatter: () => t("app_name") }}
      {...props}
    >
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  )
}

export default NavigationRoot
