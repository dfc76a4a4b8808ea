import type { Area } from "#navigation/Area.ts"
import AccountScreen from "#screens/account/AccountScreen/AccountScreen.tsx"

export type AccountStackParams = {
  ModerationQueue: undefined
  ModerationReport: { reportId: string }
}

export type AccountTabParams = {
  Account: undefined
}

export const accountArea: Area = {
  screens: {},
  tabs: { Account: { component: AccountScreen } },
}
