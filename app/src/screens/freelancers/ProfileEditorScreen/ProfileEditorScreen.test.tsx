import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createOwnProfile, createSample } from "../../../../../test/app/freelancerRecords.ts"
import { failWithNetworkError } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import ProfileEditorScreen from "./ProfileEditorScreen.tsx"

const EMPTY_PROFILE = {
  headline: "",
  skills: [],
  concepts: [],
  rate_egp: null,
  published: false,
  first_published_at: null,
}

const renderEditor = (fields = {}) => {
  const profile = createOwnProfile(fields)
  return renderScreen(ProfileEditorScreen, {
    handlers: {
      getOwnProfile: profile,
      saveProfile: ({ body }) => ({ ...profile, ...body }),
      suggestProfileSkills: { items: [], next_cursor: null },
    },
  })
}

const pressButton = async (name) => {
  const button = await screen.findByRole("button", { name })
  await act(async () => fireEvent.press(button))
}

const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

test("the first step says what publishing needs", async () => {
  await renderEditor(EMPTY_PROFILE)
  await fillField("Headline", "Logo designer")
  await pressButton("Next")
  expect(await screen.findByText("Add at least one skill to publish")).toBeOnTheScreen()
})

test("saving sends prices typed in Arabic digits as numbers", async () => {
  const { api } = await renderEditor()
  await pressButton("Add a service")
  await fillField("Service 1", "Menu design")
  await fillField("Price", "١٬٢٠٠")
  await pressButton("Save changes")

  await waitFor(() => expect(api.getCalls("saveProfile")).toHaveLength(1))
  expect(api.getCalls("saveProfile")[0].body.services).toEqual([
    { name: "Menu design", price_egp: 1200, delivery_days: null },
  ])
})

test("after a restart, unsaved edits lie over the latest saved profile", async () => {
  const { api, restart } = await renderEditor()
  await fillField("About you", "Six years of café brands")
  await screen.findByRole("button", { name: "Save changes" })
  api.setHandler("getOwnProfile", createOwnProfile({ headline: "Saved on another phone" }))

  await restart()

  expect(await screen.findByDisplayValue("Saved on another phone")).toBeOnTheScreen()
  expect(screen.getByDisplayValue("Six years of café brands")).toBeOnTheScreen()
})

test("text typed during a slow save is kept", async () => {
  const { api, onNavigate } = await renderEditor()
  let finishSave
  api.setHandler("saveProfile", () => new Promise((resolve) => (finishSave = resolve)))
  await fillField("Headline", "Logo designer")
  await pressButton("Save changes")

  await fillField("About you", "Typed while saving")
  await act(async () => finishSave(createOwnProfile({ headline: "Logo designer" })))

  await waitFor(() => expect(onNavigate).toHaveBeenCalled())
  expect(screen.getByDisplayValue("Typed while saving")).toBeOnTheScreen()
})

test("an invalid edit does not prevent pausing", async () => {
  await renderEditor()
  await fillField("Your rate", "a lot")
  await pressButton("Pause")
  expect(await screen.findByText("Paused")).toBeOnTheScreen()
})

test("a failed upload is retried alone", async () => {
  const { api, ports } = await renderEditor()
  const image = { uri: "file:///work.jpg", byteCount: 1000, file: new Blob() }
  ports.imagePicker.pickImages.mockResolvedValue([image, image])
  api.setHandler(
    "addPortfolioItem",
    jest
      .fn()
      .mockImplementationOnce(failWithNetworkError)
      .mockReturnValueOnce(createSample("second"))
      .mockReturnValueOnce(createSample("first")),
  )

  await pressButton("Add pictures")
  await screen.findByRole("button", { name: "Work sample 1" })
  await pressButton("Upload again")

  expect(await screen.findByRole("button", { name: "Work sample 2" })).toBeOnTheScreen()
  expect(api.getCalls("addPortfolioItem")).toHaveLength(3)
})
