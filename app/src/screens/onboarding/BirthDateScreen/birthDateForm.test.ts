import { birthDateFormSchema } from "./birthDateForm.ts"

const parseDate = (day, month, year) =>
  birthDateFormSchema.safeParse({ birthDate: { day, month, year } })

it.each([
  ["5", "7", "2001", "2001-07-05"],
  ["05", "07", "2001", "2001-07-05"],
  ["29", "2", "2000", "2000-02-29"],
])("reads %s/%s/%s as %s", (day, month, year, expected) => {
  expect(parseDate(day, month, year).data).toEqual({ birthDate: expected })
})

it.each([
  ["29", "2", "2001"],
  ["31", "4", "2001"],
  ["7", "23", "2001"],
  ["0", "1", "2001"],
  ["", "1", "2001"],
  ["1", "1", "98"],
  ["1", "1", "1098"],
  ["1", "1", "2150"],
])("refuses %s/%s/%s", (day, month, year) => {
  expect(parseDate(day, month, year).success).toBe(false)
})
