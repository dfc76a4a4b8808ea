import type { NativeStackNavigationOptions } from "@react-navigation/native-stack"
import type { User } from "@sekka/contract"
import type { ComponentType } from "react"
import type { StackParams, StackScreenProps, TabParams, TabScreenProps } from "./routes.ts"

export interface StackScreen<Name extends keyof StackParams> {
  component: ComponentType<StackScreenProps<Name>>
  /** Opens the screen from a sekka:// link or a notification, such as "plans/:trackerId". */
  path?: string
  options?: NativeStackNavigationOptions
}

export interface TabScreen<Name extends keyof TabParams> {
  component: ComponentType<TabScreenProps<Name>>
  /** The counter on the tab's icon. Zero hides it. */
  useBadgeCount?: () => number
}

export interface Gate {
  isActive: (user: User) => boolean
  component: ComponentType
}

/** What one area of the product adds to the signed-in app. */
export interface Area {
  screens?: { [Name in keyof StackParams]?: StackScreen<Name> }
  tabs?: { [Name in keyof TabParams]?: TabScreen<Name> }
  /** Components mounted once beside the navigator, for socket listeners, reminders or sheets. */
  effects?: ComponentType[]
  /** Controls at the end of the header above the tabs. */
  headerActions?: ComponentType[]
  /** Screens that replace the whole app while they are active. The first active one wins. */
  gates?: Gate[]
}
