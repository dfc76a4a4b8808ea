import { render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import VirtualList from "./VirtualList.tsx"

const createList = (items) => (
  <VirtualList
    data={items}
    keyExtractor={String}
    renderItem={({ item }) => <Text>{String(item)}</Text>}
  />
)

test("ignores a layout event that arrives after its row was removed", async () => {
  render(createList(["first", "second"]))
  await screen.findByText("second")
  const { onLayout } = screen.UNSAFE_getAllByProps({ index: 1 }).at(-1).props

  screen.rerender(createList(["first"]))

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow()
})
