import { matchCommonQuestion } from "./commonQuestionRule.ts"
import type { IntentRule } from "./intentRule.ts"
import {
  matchActForMe,
  matchAdQuestion,
  matchBackground,
  matchComparison,
  matchJobAction,
  matchOutcome,
  matchPractice,
} from "./jobRules.ts"
import {
  matchAboutSekka,
  matchAdvice,
  matchNextSteps,
  matchPay,
  matchSkillsQuestion,
  matchSmallTalk,
} from "./questionRules.ts"
import {
  matchAnyWork,
  matchBackToResults,
  matchCueAsWork,
  matchFollow,
  matchKeywordSearch,
  matchMore,
  matchSearch,
  matchUnsupportedFilter,
  matchVagueRequest,
  matchWorkAbroad,
} from "./searchRules.ts"

/** Most specific first. The first rule that matches decides. */
export const INTENT_RULES: IntentRule[] = [
  matchCommonQuestion,
  matchAboutSekka,
  matchActForMe,
  matchOutcome,
  matchPractice,
  matchComparison,
  matchAdQuestion,
  matchFollow,
  matchJobAction,
  matchSkillsQuestion,
  matchAdvice,
  matchPay,
  matchBackground,
  matchWorkAbroad,
  matchSearch,
  matchNextSteps,
  matchMore,
  matchBackToResults,
  matchAnyWork,
  matchVagueRequest,
  matchSmallTalk,
  matchUnsupportedFilter,
  matchCueAsWork,
  matchKeywordSearch,
]
