import type { SelectableRole } from "@sekka/contract"
import type { LucideIcon } from "lucide-react-native"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Route from "lucide-react-native/icons/route"
import Search from "lucide-react-native/icons/search"
import Sparkles from "lucide-react-native/icons/sparkles"
import User from "lucide-react-native/icons/user"
import Users from "lucide-react-native/icons/users"
import type shellTranslations from "#locales/en/shell.json"
import type { TabScreen } from "./Area.ts"
import { AREAS } from "./areas/index.ts"
import type { TabParams } from "./routes.ts"

type TabName = keyof TabParams

interface TabDefinition {
  name: TabName
  path: string
  labelKey: Extract<keyof typeof shellTranslations, `tab_${string}`>
  icon: LucideIcon
  /** Omitted for a tab that both roles have. */
  role?: SelectableRole
}

const TAB_DEFINITIONS: TabDefinition[] = [
  { name: "Coach", path: "coach", labelKey: "tab_coach", icon: Sparkles, role: "seeker" },
  { name: "Jobs", path: "jobs", labelKey: "tab_jobs", icon: Search, role: "seeker" },
  { name: "MyJobs", path: "my-jobs", labelKey: "tab_my_jobs", icon: Route, role: "seeker" },
  {
    name: "Assistant",
    path: "assistant",
    labelKey: "tab_assistant",
    icon: Sparkles,
    role: "hirer",
  },
  { name: "Browse", path: "browse", labelKey: "tab_browse", icon: Users, role: "hirer" },
  {
    name: "MyPosts",
    path: "my-posts",
    labelKey: "tab_my_posts",
    icon: ClipboardList,
    role: "hirer",
  },
  { name: "Chats", path: "chats", labelKey: "tab_chats", icon: MessageCircle },
  { name: "Account", path: "account", labelKey: "tab_account", icon: User },
]

/** The tabs of both roles in display order, each with the screen that its area registers. */
export const TABS = TAB_DEFINITIONS.flatMap((definition) =>
  AREAS.flatMap(({ tabs }) => {
    const screen = tabs?.[definition.name] as TabScreen<TabName> | undefined
    return screen ? [{ ...definition, ...screen }] : []
  }),
)

export const getTabNames = (activeRole: SelectableRole) =>
  TABS.filter(({ role = activeRole }) => role === activeRole).map(({ name }) => name)
