import type { Area } from "#navigation/Area.ts"
import AccountDetailsScreen from "#screens/account/AccountDetailsScreen/AccountDetailsScreen.tsx"
import AccountScreen from "#screens/account/AccountScreen/AccountScreen.tsx"
import BlockedPeopleScreen from "#screens/account/BlockedPeopleScreen/BlockedPeopleScreen.tsx"
import WarningSheet from "#screens/account/components/WarningSheet.tsx"
import ContactDetailsScreen from "#screens/account/ContactDetailsScreen/ContactDetailsScreen.tsx"
import DeletionPendingScreen from "#screens/account/DeletionPendingScreen/DeletionPendingScreen.tsx"
import SuspendedScreen from "#screens/account/SuspendedScreen/SuspendedScreen.tsx"
import ModerationQueueScreen from "#screens/moderation/ModerationQueueScreen/ModerationQueueScreen.tsx"
import ModerationReportScreen from "#screens/moderation/ModerationReportScreen/ModerationReportScreen.tsx"

export type AccountStackParams = {
  AccountDetails: undefined
  ContactDetails: undefined
  BlockedPeople: undefined
  ModerationQueue: undefined
  ModerationReport: { reportId: string }
}

export type AccountTabParams = {
  Account: undefined
}

export const accountArea: Area = {
  screens: {
    AccountDetails: { component: AccountDetailsScreen, path: "account/details" },
    ContactDetails: { component: ContactDetailsScreen, path: "account/contacts" },
    BlockedPeople: { component: BlockedPeopleScreen, path: "account/blocked" },
    ModerationQueue: { component: ModerationQueueScreen, path: "moderation" },
    ModerationReport: { component: ModerationReportScreen, path: "moderation/:reportId" },
  },
  tabs: { Account: { component: AccountScreen } },
  effects: [WarningSheet],
  gates: [
    { isActive: (user) => user.deletion_due_at !== null, component: DeletionPendingScreen },
    { isActive: (user) => user.suspended, component: SuspendedScreen },
  ],
}
