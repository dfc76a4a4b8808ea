import type { ReactNode } from "react"
import QueryView, { type QueryState } from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"

interface PendingScreenProps {
  title?: string
  query: QueryState<unknown>
  skeleton?: ReactNode
}

/** The loading, offline or error screen that is shown while `query` has no data. */
const PendingScreen = ({ title, query, skeleton }: PendingScreenProps) => (
  <Screen header={<ScreenHeader title={title} />}>
    <QueryView query={query} skeleton={skeleton}>
      {() => null}
    </QueryView>
  </Screen>
)

export default PendingScreen
