import { randomUUID } from "node:crypto"
import { sql } from "drizzle-orm"
import { expect, it } from "vitest"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { canSeeUser, isUserVisibleTo } from "./visibility.ts"

const server = setUpTestServer()

it("hides an account that does not exist", async () => {
  const viewer = await server.signUp()

  expect(await canSeeUser(server.context, viewer.id, randomUUID())).toBe(false)
})

it("is planned without a scan of every user, however many rows the planner expects", async () => {
  const { db } = server.context
  await db.execute(sql`
    insert into users (birth_date, lang, created_at)
    select '1990-01-01', 'en', now() from generate_series(1, 2000)`)
  await db.execute(sql`analyze users`)

  const { rows } = await db.execute(sql`
    explain select ${isUserVisibleTo(randomUUID(), sql`md5(number::text)::uuid`)}
    from generate_series(1, 1000) number`)

  expect(JSON.stringify(rows)).toContain("users_inactive")
  expect(JSON.stringify(rows)).not.toMatch(/hashed|Seq Scan on users/)
})
