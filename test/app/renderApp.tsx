import App from "@sekka/app/App.tsx"
import { render, screen } from "@testing-library/react-native"
import { createTestDevice } from "./testDevice.ts"

const launchApp = async (ports) => {
  render(<App ports={ports} />)
  await screen.findAllByText(/./)
}

/** Launches the whole app on a test device. `options` are those of createTestDevice. */
export const renderApp = async (options = undefined) => {
  const device = createTestDevice(options)
  await launchApp(device.ports)
  return {
    ...device,
    /** Closes the app and launches it again on the same device. */
    restart: async () => {
      screen.unmount()
      await launchApp(device.ports)
    },
  }
}
