import type { LinkingOptions } from "@react-navigation/native"
import { Linking } from "react-native"
import type { RootParams } from "./routes.ts"
import { STACK_SCREENS } from "./stackScreens.ts"
import { TABS } from "./tabs.ts"

let isLaunchUrlConsumed = false

/** The link that launched the app opens once, not again for the next account or after a crash. */
const consumeLaunchUrl = () => {
  if (isLaunchUrlConsumed) return null
  isLaunchUrlConsumed = true
  return Linking.getInitialURL()
}

const mapNamesToPaths = (screens: { name: string; path?: string }[]) =>
  Object.fromEntries(screens.flatMap(({ name, path }) => (path ? [[name, path] as const] : [])))

export const LINKING: LinkingOptions<RootParams> = {
  prefixes: ["sekka://"],
  getInitialURL: consumeLaunchUrl,
  config: {
    // Puts the tabs under a linked screen, so that going back stays in the app.
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: mapNamesToPaths(TABS) }, ...mapNamesToPaths(STACK_SCREENS) },
  },
}
