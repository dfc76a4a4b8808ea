import { normalizeText, toWordsSource } from "#language/patterns.ts"

const CLAIM =
  "i (?:also )?(?:know|have|use|speak|studied|study|worked|work|did|can use|(?:just |recently )?graduated)|i'?ve|" +
  "(?:i'?m|i am) (?:an?|good|fluent|skilled|experienced)|good (?:at|with|in)|my (?:skills?|degree|background|english|experience)|" +
  "fresh grad(?:uate)?|(?:commerce|engineering|law|arts|accounting|science|pharmacy) (?:graduate|student)|" +
  "خريجه?|(?:لسه )?متخرجه?|اتخرجت|حديثه? التخرج|انا طالبه?|درست|بدرس|دارسه?|شاطره?|بعرف|اجيد|بتكلم|بفهم|عندي|معايا|خبرتي|اشتغلت|بشتغل|اتدربت|لغتي|مستوايا|" +
  "(?:kh|5)err?[ie]e?ga?|ba3raf|3and[iy]|ma3aya|shate?ra?|esh?ta(?:gh|8)alt|bat?kall?em|ما? ?عنديش خبره"

// A wish, a question or a denial ends a statement: «بعرف إكسل وعايز شغل SQL» claims only Excel.
const INTERRUPTION =
  "want|wanna|need|looking|find|show|learn(?:ing)?|jobs?|questions?|interviews?|do i|should i|can i|if i|never|without|" +
  "(?:i )?(?:don'?t|do not|can'?t|not|no)(?! (?:prior |work )?experience)(?: (?:very|so|that))?(?: \\p{L}+)?|" +
  "ل(?:خريج|حديث)\\p{L}*|عايزه?|عاوزه?|محتاجه?|بدور|نفسي|اتعلم|بتعلم|وظيفه|وظايف|سؤال|مقابله|انترفيو|هل|ازاي|(?:مش|ولا|لو)(?: \\p{L}+)?|ما? ?(?:بعرف|عندي|معايي?|عرف|اشتغلت)ش(?! خبره)|" +
  "3a[yw]e?za?|me?7taga?|badaww?ar|(?:mesh|msh)(?: [\\p{L}\\d]+)?"

const CUE = new RegExp(
  `(?<interruption>${toWordsSource(INTERRUPTION)}|[?؟!\\n]|\\.(?= ))|${toWordsSource(CLAIM)}`,
  "gu",
)

/** Returns the parts of a chat message in which people say something about themselves. */
export const findSelfStatements = (message: string) => {
  const { text, toSourceRange } = normalizeText(message)
  const cues = [...text.matchAll(CUE)]
  return cues.flatMap((cue, index) => {
    if (cue.groups?.interruption) return []
    const { start, end } = toSourceRange({
      start: cue.index,
      end: cues[index + 1]?.index ?? text.length,
    })
    return message
      .slice(start, end)
      .replace(/^و/, "")
      .replace(/(?:[\s,،]+(?:and|but|i|i'm|am|بس|و|w|we|bas))*[\s,،]*$/i, "")
  })
}
