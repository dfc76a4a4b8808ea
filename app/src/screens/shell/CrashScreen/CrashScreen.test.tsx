import { fireEvent, screen } from "@testing-library/react-native"
import { useState } from "react"
import Button from "#components/Button/Button.tsx"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"

const RENDER_ERROR = new Error("render failed")

const FailingScreen = () => {
  const [hasFailed, setHasFailed] = useState(false)
  if (hasFailed) throw RENDER_ERROR
  return <Button label="Fail" onPress={() => setHasFailed(true)} />
}

const renderCrash = async () => {
  const app = await renderScreen(FailingScreen)
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation()
  fireEvent.press(screen.getByText("Fail"))
  consoleError.mockRestore()
  return app
}

it("reports a screen's crash", async () => {
  const { ports } = await renderCrash()
  expect(ports.crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR)
})

it("leads back into the app", async () => {
  const { t } = await renderCrash()
  fireEvent.press(screen.getByText(t("shell:crash_action")))
  expect(await screen.findByText("Fail")).toBeOnTheScreen()
})
