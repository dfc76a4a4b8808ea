import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createFreelancer } from "../../../../../test/app/freelancerRecords.ts"
import { refuseWith } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import FreelancerProfileScreen from "./FreelancerProfileScreen.tsx"

const MONA = createFreelancer({
  services: [{ name: "Menu design", price_egp: 1200, delivery_days: 3 }],
})

const renderProfile = (handlers) =>
  renderScreen(FreelancerProfileScreen, { params: { userId: MONA.user_id }, handlers })

test("tapping a service opens a chat about it", async () => {
  const { api, onNavigate } = await renderProfile({
    getFreelancer: MONA,
    startConversation: { id: "chat" },
  })

  fireEvent.press(await screen.findByText("Menu design"))

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("Chat", { conversationId: "chat" }))
  expect(api.getCalls("startConversation")[0].body).toEqual({
    user_id: MONA.user_id,
    service_name: "Menu design",
  })
})

test("a hidden profile says that it is unavailable", async () => {
  await renderProfile({ getFreelancer: refuseWith(404, "Not found") })
  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen()
})
