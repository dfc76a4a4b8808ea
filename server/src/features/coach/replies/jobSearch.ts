import type { JobQuery } from "@sekka/contract"
import type { JobSearch } from "#features/search/rankWindow.ts"
import type { Turn } from "../turn.ts"

export const toJobSearch = ({ user, aboutMe }: Turn, query: JobQuery): JobSearch => ({
  viewerId: user.id,
  query,
  preferences: { homeCity: user.city, skillIds: aboutMe.skills.map(({ id }) => id) },
})
