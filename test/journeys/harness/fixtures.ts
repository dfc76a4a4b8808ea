import { test as base, expect } from "@playwright/test"
import { STORAGE_KEYS } from "../../../dev/preview/storageKeys.ts"
import { createTranslator } from "./createTranslator.ts"
import { readJourneySetup, startJourneyServer } from "./journeyServer.ts"
import { watchForProblems } from "./watchForProblems.ts"

export { expect }

export const test = base.extend({
  language: ["en", { option: true }],
  /** Options of startDevServer, such as `{ hasSamples: false, ports: { model } }`. */
  serverOptions: [{}, { option: true }],
  /** A pattern for the console errors that a journey provokes on purpose. */
  expectedProblem: [null, { option: true }],

  t: ({ language }, use) => use(createTranslator(language)),

  server: async ({ serverOptions, language }, use) => {
    const server = await startJourneyServer(serverOptions, language)
    await use(server)
    await server.stop()
  },

  /** Opens the app at `path` on a new device, signed in as `user` or, with null, signed out. */
  openApp: async ({ browser, server, language, expectedProblem }, use) => {
    const { previewOrigin } = readJourneySetup()
    const contexts = []
    const problems = []

    await use(async (user = null, path = "/") => {
      const localStorage = [
        { name: STORAGE_KEYS.apiUrl, value: server.origin },
        {
          name: STORAGE_KEYS.deviceLanguage,
          value: user ? (await user.call("getMe")).lang : language,
        },
        ...(user ? [{ name: STORAGE_KEYS.token, value: user.token }] : []),
      ]
      const context = await browser.newContext({
        baseURL: previewOrigin,
        storageState: { cookies: [], origins: [{ origin: previewOrigin, localStorage }] },
      })
      contexts.push(context)
      watchForProblems(context, problems)
      const page = await context.newPage()
      await page.goto(path)
      return page
    })

    const unexpectedProblems = problems.filter((problem) => !expectedProblem?.test(problem))
    await Promise.all(contexts.map((context) => context.close()))
    expect(unexpectedProblems).toEqual([])
  },
})

/**
 * Launches the app again with no connection, and leaves the device offline. The page itself must
 * load over the network, so during the reload only the server is cut off.
 */
export const restartOffline = async (page) => {
  const { previewOrigin } = readJourneySetup()
  const isServerUrl = (url) => url.origin !== previewOrigin
  // The app saves its offline cache on a shorter timer, which fires first however busy the page is.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1_000)))
  await page.route(isServerUrl, (route) => route.abort("internetdisconnected"))
  await page.context().setOffline(false)
  await page.reload()
  // The preview renders only once its fonts have loaded.
  await page.locator("#root > *").first().waitFor({ state: "attached" })
  await page.context().setOffline(true)
  await page.unroute(isServerUrl)
}
