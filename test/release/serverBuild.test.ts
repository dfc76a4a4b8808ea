import { readFile } from "node:fs/promises"
import { posix } from "node:path"
import { expect, it } from "vitest"
import { buildProductionServer } from "../../dev/server/productionProcess.ts"

it("the server build takes project files only from server/ and contract/", async () => {
  await buildProductionServer()
  const { sources } = JSON.parse(await readFile("server/dist/main.js.map", "utf8"))
  const directories = sources
    .map((path) => posix.join("server/dist", path).split("/")[0])
    .filter((directory) => directory !== "node_modules")
  expect(new Set(directories)).toEqual(new Set(["server", "contract"]))
})
