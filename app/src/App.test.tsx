import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { refuseWith } from "../../test/app/inMemoryApi.ts"
import { renderApp } from "../../test/app/renderApp.tsx"
import { setOnline } from "../../test/app/testDevice.ts"

const getStoredText = (ports) => [...ports.storage.items.values()].join()

const waitUntilAccountIsStored = ({ ports, user }) =>
  waitFor(() => expect(getStoredText(ports)).toContain(user.name))

describe("the session", () => {
  it("opens offline from the device's copy of the account", async () => {
    const app = await renderApp()
    await waitUntilAccountIsStored(app)
    await setOnline(false)
    await app.restart()
    expect(screen.getByRole("tab", { name: "Account" })).toBeOnTheScreen()
  })

  it("keeps the token out of the persisted store", async () => {
    const app = await renderApp()
    await waitUntilAccountIsStored(app)
    expect(getStoredText(app.ports)).not.toContain("test-token")
  })

  it("wipes the token, the cache and the reminders on a 401", async () => {
    const app = await renderApp()
    const { ports, api, user } = app
    await waitUntilAccountIsStored(app)
    await ports.pushGateway.schedule({ id: "follow-up", title: "Follow up", fireAt: new Date() })

    api.setHandler("getMe", refuseWith(401, "Sign in to continue"))
    await app.restart()

    await screen.findByRole("button", { name: "Get started" })
    await waitFor(() => expect(getStoredText(ports)).not.toContain(user.name))
    expect(await ports.tokenStore.loadToken()).toBeNull()
    expect(await ports.pushGateway.getScheduledIds()).toEqual([])
  })

  it("gives the crash reporter the user id", async () => {
    const { ports, user } = await renderApp()
    expect(ports.crashReporter.setUserId).toHaveBeenLastCalledWith(user.id)
  })
})

describe("the language", () => {
  it("outlasts a restart once chosen", async () => {
    const { ports, restart } = await renderApp({ user: null })
    fireEvent.press(screen.getByRole("radio", { name: /عربي/ }))
    await waitFor(() => expect(ports.storage.items.get("persist:preferences")).toContain('\\"ar'))
    await restart()
    expect(screen.getByRole("button", { name: "يلا نبدأ" })).toBeOnTheScreen()
  })

  it("is sent to an account that was last used in the other one", async () => {
    const { user } = await renderApp({ language: "en", user: { lang: "ar" } })
    await waitFor(() => expect(user.lang).toBe("en"))
  })
})

describe("the role switch", () => {
  it("adds the role to the account", async () => {
    const { user } = await renderApp({ user: { role_flags: ["seeker"] } })
    fireEvent.press(screen.getByRole("radio", { name: "Hire" }))
    await waitFor(() => expect(user.role_flags).toEqual(["seeker", "hirer"]))
  })

  it("starts a hirer's account on the hiring side", async () => {
    await renderApp({ user: { role_flags: ["hirer"] } })
    expect(screen.getByRole("radio", { name: "Hire" })).toBeChecked()
  })
})
