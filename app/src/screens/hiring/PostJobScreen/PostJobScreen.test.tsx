import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createPost } from "../../../../../test/app/hiringRecords.ts"
import { failWithNetworkError } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import PostJobScreen from "./PostJobScreen.tsx"

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)
const press = (name) => fireEvent.press(screen.getByRole("button", { name }))

const renderFilledForm = async (createJobPost = createPost()) => {
  const device = await renderScreen(PostJobScreen, { handlers: { createJobPost } })
  fillField("Title", "Logo for a café")
  fillField("Description", "For the sign and the cups.")
  return device
}

it("sends a budget typed in Arabic digits, without a blank last question", async () => {
  const { api } = await renderFilledForm()
  fillField("Up to", "١٥٠٠")
  press("Add a question")

  press("Post for free")

  await screen.findByText("Your post is live")
  expect(api.getCalls("createJobPost")).toMatchObject([
    { body: { budget_min: null, budget_max: 1500, questions: [] } },
  ])
})

it("points at a phone number in a question before sending", async () => {
  const { api } = await renderFilledForm()
  press("Add a question")
  fillField("Question 1", "Can you call 01012345678?")

  press("Post for free")

  expect(await screen.findByText(/Remove “01012345678”/)).toBeOnTheScreen()
  expect(api.getCalls("createJobPost")).toEqual([])
})

it("retries after a restart with the same text and client_id", async () => {
  const { api, restart } = await renderFilledForm(failWithNetworkError)
  press("Post for free")
  await waitFor(() => expect(api.getCalls("createJobPost")).toHaveLength(1))
  await restart()
  api.setHandler("createJobPost", createPost())

  press("Post for free")

  await waitFor(() => expect(api.getCalls("createJobPost")).toHaveLength(2))
  const [firstCall, retryCall] = api.getCalls("createJobPost")
  expect(retryCall.body).toEqual(firstCall.body)
})
