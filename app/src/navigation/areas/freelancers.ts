import BrowseScreen from "#screens/freelancers/BrowseScreen/BrowseScreen.tsx"
import FreelancerProfileScreen from "#screens/freelancers/FreelancerProfileScreen/FreelancerProfileScreen.tsx"
import ProfileEditorScreen from "#screens/freelancers/ProfileEditorScreen/ProfileEditorScreen.tsx"
import ProfilePreviewScreen from "#screens/freelancers/ProfilePreviewScreen/ProfilePreviewScreen.tsx"
import type { Area } from "../Area.ts"

export type FreelancersStackParams = {
  FreelancerProfile: { userId: string }
  ProfileEditor: undefined
  ProfilePreview: undefined
}

export type FreelancersTabParams = {
  Browse: undefined
}

export const freelancersArea: Area = {
  screens: {
    FreelancerProfile: { component: FreelancerProfileScreen, path: "freelancers/:userId" },
    ProfileEditor: { component: ProfileEditorScreen, path: "profile" },
    ProfilePreview: { component: ProfilePreviewScreen, path: "profile/preview" },
  },
  tabs: { Browse: { component: BrowseScreen } },
}
