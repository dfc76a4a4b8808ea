import { fireEvent, screen } from "@testing-library/react-native"
import { useState } from "react"
import Button from "#components/Button/Button.tsx"
import { renderScreen } from "../../../../test/app/renderScreen.tsx"
import DebouncedSearchField from "./DebouncedSearchField.tsx"

const SearchScreen = () => {
  const [searchText, setSearchText] = useState("")
  return (
    <>
      <DebouncedSearchField
        searchText={searchText}
        onSearch={setSearchText}
        placeholder="Search"
        maxLength={80}
      />
      <Button label={`Reset ${searchText}`} onPress={() => setSearchText("")} />
    </>
  )
}

const searchFor = async (text) => {
  await renderScreen(SearchScreen)
  fireEvent.changeText(screen.getByLabelText("Search"), text)
  return screen.findByRole("button", { name: `Reset ${text.trim()}` })
}

test("keeps a trailing space after searching for the trimmed text", async () => {
  await searchFor("logo ")
  expect(screen.getByLabelText("Search").props.value).toBe("logo ")
})

test("replaces the typed text when the parent changes the search", async () => {
  fireEvent.press(await searchFor("logo"))
  expect(screen.getByLabelText("Search").props.value).toBe("")
})
