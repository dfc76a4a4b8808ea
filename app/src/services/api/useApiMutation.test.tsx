import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import Button from "#components/Button/Button.tsx"
import { failWithNetworkError, refuseWith } from "../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../test/app/renderScreen.tsx"
import { setOnline } from "../../../../test/app/testDevice.ts"
import { useApiMutation } from "./useApiMutation.ts"

const RenameScreen = ({ route }) => {
  const { mutate } = useApiMutation("updateMe", { invalidates: ["getMe"], ...route.params })
  return ["Amal", "Basma"].map((name) => (
    <Button key={name} label={name} onPress={() => mutate({ body: { name } })} />
  ))
}

const listSentNames = (api) => api.getCalls("updateMe").map(({ body }) => body.name)

const queueTwoRenames = async () => {
  const app = await renderScreen(RenameScreen, { params: { isQueuedOffline: true } })
  await setOnline(false)
  fireEvent.press(screen.getByText("Amal"))
  fireEvent.press(screen.getByText("Basma"))
  await waitFor(() =>
    expect(app.ports.storage.items.get("persist:offlineCache")).toContain("Basma"),
  )
  return app
}

it("shows the server's message when a change is refused", async () => {
  await renderScreen(RenameScreen, {
    handlers: { updateMe: refuseWith(403, "This account is suspended") },
  })
  fireEvent.press(screen.getByText("Amal"))
  expect(await screen.findByText("This account is suspended")).toBeOnTheScreen()
})

it("fails at once offline unless it is queued", async () => {
  const { t } = await renderScreen(RenameScreen, { handlers: { updateMe: failWithNetworkError } })
  await setOnline(false)
  fireEvent.press(screen.getByText("Amal"))
  expect(await screen.findByText(t("shell:error_network"))).toBeOnTheScreen()
})

it("sends queued changes in order after a restart", async () => {
  const { api, restart } = await queueTwoRenames()
  await restart()
  expect(listSentNames(api)).toEqual([])
  await setOnline(true)
  await waitFor(() => expect(listSentNames(api)).toEqual(["Amal", "Basma"]))
})

it("refetches once, after the last queued change", async () => {
  const { api, user } = await queueTwoRenames()
  const refetchedNames = []
  api.setHandler("getMe", () => {
    refetchedNames.push(user.name)
    return user
  })
  await setOnline(true)
  await waitFor(() => expect(refetchedNames).toEqual(["Basma"]))
})

it("does not let a refused change block the queue", async () => {
  const { api } = await queueTwoRenames()
  api.setHandler("updateMe", refuseWith(422, "Refused"))
  await setOnline(true)
  await waitFor(() => expect(listSentNames(api)).toEqual(["Amal", "Basma"]))
})
