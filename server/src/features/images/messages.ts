import { LIMITS } from "@sekka/contract"

const MAX_MEGAPIXELS = LIMITS.imagePixels / 1_000_000

export const messages = {
  unsupportedImage: {
    en: "That file isn't a picture we can use. Choose a JPEG, PNG or WebP image",
    ar: "الملف ده مش صورة نقدر نستخدمها. اختار صورة JPEG أو PNG أو WebP",
  },
  damagedImage: {
    en: "That picture is damaged or incomplete. Choose another",
    ar: "الصورة دي بايظة أو ناقصة. اختار صورة تانية",
  },
  tooManyPixels: {
    en: `That picture is too large. The limit is ${MAX_MEGAPIXELS} megapixels`,
    ar: `الصورة دي كبيرة. الحد الأقصى ${MAX_MEGAPIXELS} ميجابكسل`,
  },
}
