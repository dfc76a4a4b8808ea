import { QueryClient } from "@tanstack/react-query"
import {
  createOfflineSnapshot,
  MAX_SNAPSHOT_CHARACTERS,
  MAX_SNAPSHOT_PAGES,
} from "./createOfflineSnapshot.ts"

const LARGE_RECORD = { text: "x".repeat(MAX_SNAPSHOT_CHARACTERS * 0.4) }

let queryClient
beforeEach(() => {
  queryClient = new QueryClient()
})

const listSavedQueries = () => createOfflineSnapshot(queryClient, () => true).queries

it("drops the oldest queries past the limit, but never the account", () => {
  for (const [index, name] of ["getMe", "older", "newer"].entries()) {
    queryClient.setQueryData([name], LARGE_RECORD, { updatedAt: index + 1 })
  }
  expect(listSavedQueries().map(({ queryKey }) => queryKey[0])).toEqual(["getMe", "newer"])
})

it("keeps the last good data of a query whose refetch failed", async () => {
  queryClient.setQueryData(["getJob"], { title: "Accountant" })
  await queryClient.prefetchQuery({
    queryKey: ["getJob"],
    queryFn: () => Promise.reject(new Error("offline")),
  })
  expect(listSavedQueries()[0].state).toMatchObject({
    status: "success",
    data: { title: "Accountant" },
  })
})

it("keeps only the first pages of a long list", async () => {
  await queryClient.prefetchInfiniteQuery({
    queryKey: ["searchJobs"],
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 0,
    getNextPageParam: (page) => page + 1,
    pages: MAX_SNAPSHOT_PAGES + 3,
  })
  expect(listSavedQueries()[0].state.data.pages).toEqual([0, 1, 2, 3, 4])
})
