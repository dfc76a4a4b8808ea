import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { AccountStackParams, AccountTabParams } from "./areas/account.ts"
import type { ChatStackParams, ChatTabParams } from "./areas/chat.ts"
import type { CoachStackParams, CoachTabParams } from "./areas/coach.ts"
import type { FreelancersStackParams, FreelancersTabParams } from "./areas/freelancers.ts"
import type { HiringStackParams, HiringTabParams } from "./areas/hiring.ts"
import type { JobsStackParams } from "./areas/jobs.ts"
import type { NotificationsStackParams } from "./areas/notifications.ts"
import type { PastedStackParams } from "./areas/pasted.ts"
import type { PracticeStackParams } from "./areas/practice.ts"
import type { SearchTabParams } from "./areas/search.ts"
import type { TrackersStackParams, TrackersTabParams } from "./areas/trackers.ts"

export type TabParams = AccountTabParams &
  ChatTabParams &
  CoachTabParams &
  FreelancersTabParams &
  HiringTabParams &
  SearchTabParams &
  TrackersTabParams

export type StackParams = AccountStackParams &
  ChatStackParams &
  CoachStackParams &
  FreelancersStackParams &
  HiringStackParams &
  JobsStackParams &
  NotificationsStackParams &
  PastedStackParams &
  PracticeStackParams &
  TrackersStackParams

export type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined }

export type StackScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<keyof RootParams>
>
