import type { Area } from "#navigation/Area.ts"

export type FreelancersStackParams = {
  FreelancerProfile: { userId: string }
  ProfileEditor: undefined
}

export type FreelancersTabParams = {
  Browse: undefined
}

export const freelancersArea: Area = {
  screens: {},
  tabs: {},
}
