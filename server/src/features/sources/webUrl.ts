const BARE_HOST = /^(?:www\.[a-z\d.-]+(?:[/?]|$)|(?:[a-z\d-]+\.)+[a-z]{2,}\/)/i
const MAX_URL_LENGTH = 2000

/** Parses an http(s) URL that has no credentials. Anything else, such as `javascript:`, is null. */
export const parseWebUrl = (text: string, baseUrl?: string) => {
  const href = BARE_HOST.test(text) ? `https://${text}` : text
  if (href === "" || href.length > MAX_URL_LENGTH || !URL.canParse(href, baseUrl)) return null
  const url = new URL(href, baseUrl)
  return /^https?:$/.test(url.protocol) && !url.username && !url.password ? url : null
}
