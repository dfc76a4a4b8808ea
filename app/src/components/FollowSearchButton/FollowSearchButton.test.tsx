import { createJobQuery } from "@sekka/contract"
import { fireEvent, screen } from "@testing-library/react-native"
import { refuseWith } from "../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../test/app/renderScreen.tsx"
import FollowSearchButton from "./FollowSearchButton.tsx"

const QUERY = createJobQuery({ concepts: ["accountant"], cities: ["cairo"] })

const pressFollow = async (handlers = {}) => {
  const items = []
  const device = await renderScreen(() => <FollowSearchButton query={QUERY} />, {
    user: { digest_on: false },
    handlers: {
      listSavedSearches: () => ({ items, next_cursor: null }),
      createSavedSearch: ({ body }) => {
        items.push({ id: "search-1", ...body })
        return items[0]
      },
      ...handlers,
    },
  })
  fireEvent.press(await screen.findByRole("button", { name: "Tell me about new ones" }))
  return device
}

it("follows the search and turns the digest on", async () => {
  const { user } = await pressFollow()

  await screen.findByRole("button", { name: "Following this search" })
  expect(user.digest_on).toBe(true)
})

it("shows a refusal and leaves the digest off", async () => {
  const { user } = await pressFollow({ createSavedSearch: refuseWith(422, "Too many searches") })

  await screen.findByText("Too many searches")
  expect(user.digest_on).toBe(false)
})
