import { fireEvent, screen } from "@testing-library/react-native"
import { refuseWith } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import AssistantScreen from "./AssistantScreen.tsx"

it("keeps the typed need when the assistant is unavailable", async () => {
  await renderScreen(AssistantScreen, { handlers: { sendHireMessage: refuseWith(503, "Down") } })
  const composer = screen.getByLabelText("Describe who you need")
  fireEvent.changeText(composer, "A logo")

  fireEvent.press(screen.getByRole("button", { name: "Send" }))

  expect(await screen.findByText("Coach is busy, try again")).toBeOnTheScreen()
  expect(composer).toHaveDisplayValue("A logo")
})
