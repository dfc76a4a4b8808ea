import { GOVERNORATE_NAMES, type FreelancerCard } from "@sekka/contract"
import Text, { type TextProps } from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"

interface HeadlineTextProps extends TextProps {
  freelancer: Pick<FreelancerCard, "headline" | "city">
}

/** Keeps a headline in the other script from reordering the text around it. */
const isolateText = (text: string) => `\u2068${text}\u2069`

/** "Brand designer · Alexandria" */
const HeadlineText = ({ freelancer: { headline, city }, ...textProps }: HeadlineTextProps) => {
  const { language } = useLanguage()
  const parts = [headline && isolateText(headline), city && GOVERNORATE_NAMES[city][language]]
  return (
    <Text color="muted" {...textProps}>
      {parts.filter(Boolean).join(" · ")}
    </Text>
  )
}

export default HeadlineText
