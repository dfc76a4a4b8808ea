import { createRequiredContext } from "#utils/createRequiredContext.ts"

/** Shows a page of another site, and resolves when the person is back in the app. */
type OpenPage = (url: string) => Promise<void>

export const [OpenPageContext, useOpenPage] = createRequiredContext<OpenPage>("OpenPageContext")
