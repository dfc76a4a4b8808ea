import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useChangeLanguage } from "#services/session/useChangeLanguage.ts"

// Not translated: people must find their own language whichever one the app is in.
const LABEL = "اللغة · Language"
const OPTIONS = [
  { value: "ar", label: "عربي" },
  { value: "en", label: "English" },
] as const

const LanguageSwitch = () => {
  const { language } = useLanguage()
  const changeLanguage = useChangeLanguage()
  return (
    <SegmentedControl label={LABEL} options={OPTIONS} value={language} onChange={changeLanguage} />
  )
}

export default LanguageSwitch
