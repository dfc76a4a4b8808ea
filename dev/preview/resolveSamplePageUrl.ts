/** The sample postings link to .example sites, whose pages only the dev server has. */
export const resolveSamplePageUrl = (url: string, apiUrl: string) =>
  new URL(url).hostname.endsWith(".example")
    ? `${apiUrl}/dev/sample-page?url=${encodeURIComponent(url)}`
    : url
