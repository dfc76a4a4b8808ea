import { detectMainScript } from "@sekka/contract"
import { avatarColors } from "#theme/tokens.ts"

const WORD = /[A-Za-z0-9\u00C0-\u024F\u0621-\u064A]+/g
const ARABIC_BUSINESS_PREFIX = /^(ال)?(شركة|مصنع|مؤسسة|مجموعة|مكتب)\s+(ال)?/

/** Two letters for a Latin name; one for an Arabic name, where two would join into a word. */
export const getInitials = (name: string) => {
  const words = name.replace(ARABIC_BUSINESS_PREFIX, "").match(WORD) ?? []
  const initials = words.slice(0, 2).map((word) => word.charAt(0))
  const letterCount = detectMainScript(initials.join(" ")) === "ar" ? 1 : 2
  return initials.slice(0, letterCount).join("").toUpperCase()
}

/** The same name always gets the same colours. */
export const getAvatarColors = (name: string) => {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return avatarColors[checksum % avatarColors.length]
}
