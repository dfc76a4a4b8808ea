import { execFile } from "node:child_process"
import { promisify } from "node:util"
import { expect, it } from "vitest"
import { signUpModerator } from "../../../test/server/moderation.ts"
import { setUpTestServer } from "../../../test/server/testServer.ts"

const server = setUpTestServer()

const runCommand = (...commandArguments) =>
  promisify(execFile)("npm", ["run", "--silent", "moderators", "--", ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  })

it("grants the role by a mobile number as people write it", async () => {
  const user = await server.signUp({ identifier: "+201012345678" })
  await runCommand("grant", "010 1234 5678")
  expect((await user.call("getMe")).role_flags).toEqual(["seeker", "hirer", "moderator"])
})

it("revokes the role and keeps the others", async () => {
  const moderator = await signUpModerator(server)
  await runCommand("revoke", moderator.identifier)
  expect((await moderator.call("getMe")).role_flags).toEqual(["seeker", "hirer"])
})

it("fails with a plain message for an unknown account", () =>
  expect(runCommand("grant", "nobody@example.com")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("No account signs in with nobody@example.com."),
  }))
