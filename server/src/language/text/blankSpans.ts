import type { Span } from "./tokenize.ts"

/** Replaces spans with spaces, so that offsets into `text` stay valid. */
export const blankSpans = (text: string, spans: Span[]) =>
  spans.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + " ".repeat(end - start) + result.slice(end),
    text,
  )
