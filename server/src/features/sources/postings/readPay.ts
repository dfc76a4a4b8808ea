import type { PayPeriod } from "@sekka/contract"
import { isPlainObject } from "es-toolkit"
import { findMoneyMentions, parsePayField, type Pay } from "#language/pay.ts"
import type { SourceFields } from "../formats/sourceRecord.ts"
import { type FieldReader, listTexts } from "./fieldReader.ts"

const PERIOD_NAMES: [PayPeriod, RegExp][] = [
  ["hour", /hour|^hur$|ساع/i],
  ["day", /da(?:il)?y|يوم/i],
  ["month", /month|^mon$|شهر/i],
  ["year", /year|ann|سنو/i],
]
const CURRENCY_NAMES: [string, RegExp][] = [
  ["EGP", /egp|جنيه|ج\.م/i],
  ["USD", /usd|\$|دولار/i],
]
const CURRENCY_CODE = /^[a-z]{3}$/i
const EXPONENT = /^[\d.]+e\+?\d+$/i
const SALARY_LINE = /(?:salary|راتب|مرتب|يومي[ةه]|ميزاني[ةه]).{0,100}/giu

const findName = <Name>(table: [Name, RegExp][], hints: string[]) =>
  table.find(([, pattern]) => hints.some((hint) => pattern.test(hint)))?.[0] ?? null

// A spreadsheet saves a number in a narrow column as 8.5E+03.
const parseFigures = (texts: string[]) =>
  parsePayField(
    texts.map((text) => (EXPONENT.test(text) ? Number(text) : text.normalize("NFKC"))).join(" - "),
  )

/** Flattens a schema.org MonetaryAmount, whose figures may be in a nested QuantitativeValue. */
const readMonetaryAmount = (amount: SourceFields = {}) => {
  const fields: SourceFields = isPlainObject(amount.value)
    ? { ...amount, value: undefined, ...amount.value }
    : amount
  return {
    range: listTexts([fields.minValue ?? fields.min, fields.maxValue ?? fields.max]),
    currencies: listTexts(fields.currency),
    periods: listTexts([fields.unitText, fields.unitCode, fields.period, fields.interval]),
  }
}

const readPayFields = ({ getValues, getTexts, getNames }: FieldReader): Pay | null => {
  const amount = readMonetaryAmount(getValues("salary").find(isPlainObject))
  const range = [...amount.range, ...getTexts("salaryMin"), ...getTexts("salaryMax")]
  const pay = parseFigures(range) ?? parseFigures(getTexts("salary").slice(0, 1))
  if (!pay) return null

  // A column called "Monthly salary (EGP)" states both for every row.
  const names = [...getNames("salary"), ...getNames("salaryMin")]
  const currencies = [...amount.currencies, ...getTexts("currency")]
  const currencyCode = currencies.find((currency) => CURRENCY_CODE.test(currency))?.toUpperCase()
  return {
    min: pay.min,
    max: pay.max,
    currency: currencyCode ?? pay.currency ?? findName(CURRENCY_NAMES, [...currencies, ...names]),
    period:
      pay.period ?? findName(PERIOD_NAMES, [...amount.periods, ...getTexts("payPeriod"), ...names]),
  }
}

/** A description quotes many sums, so only one with a salary word and a currency is trusted. */
const findStatedSalary = (description: string): Pay | null => {
  const mention = (description.match(SALARY_LINE) ?? [])
    .flatMap(findMoneyMentions)
    .find(({ purpose, currency }) => purpose === "pay" && currency !== null)
  if (!mention) return null
  const { min, max, currency, period } = mention
  return { min, max, currency, period }
}

export const readPay = (reader: FieldReader, description: string) =>
  readPayFields(reader) ?? findStatedSalary(description)
