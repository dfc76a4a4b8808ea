import { searchGovernorates } from "./searchGovernorates.ts"

describe("searchGovernorates", () => {
  it.each([
    ["منصوره", "dakahlia"],
    ["El Mansou", "dakahlia"],
    ["الاسكندريه", "alexandria"],
    ["giz", "giza"],
  ])("finds %s in %s", (text, expected) => {
    expect(searchGovernorates(text)[0].id).toBe(expected)
  })

  it("lists all 27 before anything is typed", () => {
    expect(searchGovernorates("")).toHaveLength(27)
  })
})
