import alexandriaBold from "@sekka/app/assets/fonts/Alexandria-Bold.ttf"
import alexandriaMedium from "@sekka/app/assets/fonts/Alexandria-Medium.ttf"
import alexandriaRegular from "@sekka/app/assets/fonts/Alexandria-Regular.ttf"
import alexandriaSemiBold from "@sekka/app/assets/fonts/Alexandria-SemiBold.ttf"
import montserratBold from "@sekka/app/assets/fonts/Montserrat-Bold.ttf"
import montserratMedium from "@sekka/app/assets/fonts/Montserrat-Medium.ttf"
import montserratRegular from "@sekka/app/assets/fonts/Montserrat-Regular.ttf"
import montserratSemiBold from "@sekka/app/assets/fonts/Montserrat-SemiBold.ttf"
import { fontFamilies } from "@sekka/app/theme/typography.ts"

const FONT_URLS = {
  [fontFamilies.ar.regular]: alexandriaRegular,
  [fontFamilies.ar.medium]: alexandriaMedium,
  [fontFamilies.ar.semibold]: alexandriaSemiBold,
  [fontFamilies.ar.bold]: alexandriaBold,
  [fontFamilies.en.regular]: montserratRegular,
  [fontFamilies.en.medium]: montserratMedium,
  [fontFamilies.en.semibold]: montserratSemiBold,
  [fontFamilies.en.bold]: montserratBold,
}

/** Loads the fonts that Android and iOS have built in. */
export const loadFonts = () =>
  Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url("${url}")`).load())
    }),
  )
