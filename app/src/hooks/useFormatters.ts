import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import {
  formatClockTime,
  formatDay,
  formatDaysAgo,
  formatLongDate,
  formatShortDate,
  formatTimeAgo,
  formatTimeOfDay,
} from "#utils/formatDate.ts"
import { formatMoney, formatPay, type Pay } from "#utils/formatMoney.ts"

/** The money and date formatters, bound to the interface language. */
export const useFormatters = () => {
  const { t } = useTranslation()
  return useMemo(
    () => ({
      formatMoney: (amount: number, currency?: string) => formatMoney(t, amount, currency),
      formatPay: (pay: Pay) => formatPay(t, pay),
      formatDay: (value: string) => formatDay(t, value),
      formatShortDate: (value: string) => formatShortDate(t, value),
      formatLongDate: (value: string) => formatLongDate(t, value),
      formatDaysAgo: (value: string) => formatDaysAgo(t, value),
      formatTimeAgo: (instant: string) => formatTimeAgo(t, instant),
      formatClockTime: (instant: string) => formatClockTime(t, instant),
      formatHour: (hour: number) => formatTimeOfDay(t, hour),
    }),
    [t],
  )
}
