import { isNil, omitBy } from "es-toolkit"
import type { Page } from "../formats/html.ts"
import { SourceError } from "../sourceError.ts"
import type { Posting } from "./posting.ts"
import { toPosting } from "./toPosting.ts"

const ENDING_LENGTH = 200
const TRUNCATED_ENDING =
  /(?:(?<!etc\.?|[إا]لخ) ?(?:…|\.{3})|read more|continue reading|المزيد)[^\p{L}]*$|appeared first on/iu
const MIN_FULL_LENGTH = 400

/** Whether a feed's description is absent or visibly cut off. */
export const isTruncated = (description: string) =>
  description === "" || TRUNCATED_ENDING.test(description.slice(-ENDING_LENGTH))

/** Whether a feed's description is so short that its page probably says more. */
export const isShort = (description: string) => description.length < MIN_FULL_LENGTH

export const listPagePostings = ({ postings }: Page, url: URL) =>
  postings.map((fields) => {
    const posting = toPosting(fields, { baseUrl: url.href })
    return { ...posting, url: postings.length === 1 ? url.href : (posting.url ?? url.href) }
  })

/** Takes the description from the item's page, with whatever else only the page states. */
export const completeFromPage = (item: Posting, page: Page, url: URL): Posting => {
  const postings = listPagePostings(page, url)
  const posting = postings.find(({ title }) => title === item.title) ?? postings[0]
  const description = posting?.description || page.mainText
  if (description.length < item.description.length)
    throw new SourceError("its page has no more text")
  return { ...item, ...posting, ...omitBy(item, isNil), description }
}
