import { setWasmUrl } from "@lottiefiles/dotlottie-react"
import lottiePlayerUrl from "@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm"
import { registerApp } from "@sekka/app/registerApp.tsx"
import { registerRootComponent } from "expo"
import { enableScreens } from "react-native-screens"
import { loadFonts } from "./loadFonts.ts"
import { createBrowserPorts } from "./ports/createBrowserPorts.ts"
import PreviewPage from "./tools/PreviewPage.tsx"

const MAX_PHONE_WIDTH = 500

setWasmUrl(lottiePlayerUrl)
// As on phones, a tab that is not in front is then hidden instead of merely covered.
enableScreens()

// A wider window gets the dev tools, and this same page in a phone-sized frame beside them.
void loadFonts().finally(() => {
  if (window.innerWidth <= MAX_PHONE_WIDTH) registerApp(createBrowserPorts())
  else registerRootComponent(PreviewPage)
})
