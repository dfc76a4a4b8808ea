import { screen, userEvent } from "@testing-library/react-native"
import { useState } from "react"
import { renderScreen } from "../../../../test/app/renderScreen.tsx"
import Composer from "./Composer.tsx"

// Unlike fireEvent, userEvent reaches only the handlers that the native input itself has.
test("sends the trimmed text that was typed", async () => {
  const onSend = jest.fn()
  const ComposerScreen = () => {
    const [text, setText] = useState("")
    return <Composer placeholder="Message" value={text} onChangeText={setText} onSend={onSend} />
  }
  await renderScreen(ComposerScreen)

  await userEvent.type(screen.getByLabelText("Message"), "Hi ")
  await userEvent.press(screen.getByRole("button", { name: "Send" }))

  expect(onSend).toHaveBeenCalledWith("Hi")
})
