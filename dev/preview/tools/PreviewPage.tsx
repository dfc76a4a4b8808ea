import "./previewPage.css"
import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { useState } from "react"
import Inbox from "./Inbox.tsx"
import ServerControls from "./ServerControls.tsx"
import TestLogins from "./TestLogins.tsx"

const queryClient = new QueryClient()

/** The app in a phone-sized frame, so that it measures a phone's window, beside the dev tools. */
const PreviewPage = () => {
  const [isSwitchingAccount, setIsSwitchingAccount] = useState(false)

  return (
    <QueryClientProvider client={queryClient}>
      <div className="preview">
        <main>
          {!isSwitchingAccount && (
            <iframe title="Sekka" src={location.pathname + location.search} />
          )}
        </main>
        <aside>
          <header>
            <h1>Sekka preview</h1>
            <p>
              The phone app, running in a browser against the real server. The jobs, firms and
              people it starts with are samples: none of them exists.
            </p>
          </header>
          <TestLogins onSwitchingChange={setIsSwitchingAccount} />
          <ServerControls />
          <Inbox />
        </aside>
      </div>
    </QueryClientProvider>
  )
}

export default PreviewPage
