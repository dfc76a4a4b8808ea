import { expect, test } from "vitest"
import { findPlaces } from "./findPlaces.ts"

const findIds = (text, mode) =>
  findPlaces(text, mode).map((place) => place.townId ?? place.governorateId)

test.each([
  ["مقر الشركة بالمنصورة", ["mansoura"]],
  ["فرع شبرا الخيمة", ["shubra-el-kheima"]],
  ["Branches in Giza and Port Said", ["giza", "port-said"]],
  ["مونتير لقناة يوتيوب", []],
  ["شيف حلويات شرقية", []],
  ["نقابة المهندسين", []],
])("reads the places of the ad %s", (text, expectedIds) => {
  expect(findIds(text, "prose")).toEqual(expectedIds)
})

test.each([
  ["f eskendereya", ["alexandria"]],
  ["fel tagamo3 el 5ames", ["new-cairo"]],
  ["في المهندسين او الدقي", ["mohandessin", "dokki"]],
  ["خاتم دهب", []],
])("reads the places of the request %s", (text, expectedIds) => {
  expect(findIds(text, "query")).toEqual(expectedIds)
})
