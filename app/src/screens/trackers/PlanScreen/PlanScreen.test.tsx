import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { refuseWith } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import { setOnline } from "../../../../../test/app/testDevice.ts"
import { TRACKER, TRACKER_PAGE } from "../../../../../test/app/trackerRecords.ts"
import PlanScreen from "./PlanScreen.tsx"

const renderPlan = (handlers = {}) =>
  renderScreen(PlanScreen, {
    params: { trackerId: TRACKER.id },
    handlers: { listTrackers: TRACKER_PAGE, ...handlers },
  })

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }))

describe("PlanScreen", () => {
  it("rolls a refused tick back and says why", async () => {
    await renderPlan({ updatePlanStep: refuseWith(403, "Your account is suspended") })
    fireEvent.press(await screen.findByRole("checkbox", { name: "Put Excel first" }))
    await screen.findByText("Your account is suspended")
    await waitFor(() =>
      expect(screen.getByRole("checkbox", { name: "Put Excel first" })).not.toBeChecked(),
    )
  })

  it("shows the server's answer to a tick without refetching every tracker", async () => {
    const { api } = await renderPlan({ updatePlanStep: { ...TRACKER, note: "From the server" } })
    fireEvent.press(await screen.findByRole("checkbox", { name: "Put Excel first" }))
    await screen.findByText("From the server")
    expect(api.getCalls("listTrackers")).toHaveLength(1)
  })

  it("moves the job to applied when its apply step is ticked offline", async () => {
    await renderPlan()
    const checkbox = await screen.findByRole("checkbox", { name: "Send your note" })
    await setOnline(false)
    fireEvent.press(checkbox)
    expect(await screen.findByRole("button", { name: "Move stage: Applied" })).toBeOnTheScreen()
  })

  it("puts the model's rewording in the form without saving it", async () => {
    const { api } = await renderPlan({ improveDraft: { draft: "A warmer note." } })
    await pressButton(/Send your note/)
    await pressButton("Step options")
    await pressButton("Edit step or message")
    await pressButton("Ask Coach to polish it")
    await screen.findByDisplayValue("A warmer note.")
    expect(api.getCalls("updatePlanStep")).toEqual([])
  })

  it("explains a link to a job that was removed", async () => {
    await renderPlan({ listTrackers: { items: [], next_cursor: null } })
    expect(await screen.findByText("This job isn't in My jobs any more")).toBeOnTheScreen()
  })
})
