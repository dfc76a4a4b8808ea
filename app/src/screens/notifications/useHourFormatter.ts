import { useTranslation } from "react-i18next"

/** Returns a function that words an hour of the day, as in "10:00 AM". */
export const useHourFormatter = () => {
  const { t } = useTranslation()
  return (hour: number) => t(hour < 12 ? "time_am" : "time_pm", { time: `${hour % 12 || 12}:00` })
}
