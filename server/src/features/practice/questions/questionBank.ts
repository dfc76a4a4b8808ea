import generalQuestions from "./generalQuestions.json"
import type { Question } from "./question.ts"
import tradeQuestions from "./tradeQuestions.json"

type BankEntry = Omit<Question, "style">

const addStyle = (style: Question["style"], entries: BankEntry[] = []) =>
  entries.map((entry): Question => ({ ...entry, style }))

export const GENERAL_QUESTIONS = {
  opening: addStyle("statement", generalQuestions.opening),
  motivation: addStyle("statement", generalQuestions.motivation),
  behavior: addStyle("story", generalQuestions.behavior),
  closing: addStyle("statement", generalQuestions.closing),
}

const ENTRIES_BY_TRADE: Record<string, BankEntry[]> = tradeQuestions

export const listTradeQuestions = (tradeId: string) =>
  addStyle("process", ENTRIES_BY_TRADE[tradeId])
