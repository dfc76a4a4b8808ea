import { noop } from "es-toolkit"
import { expect, it, vi } from "vitest"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { withTransaction } from "./transaction.ts"

const server = setUpTestServer()

it("frees the pool slot of a connection that is lost before the transaction begins", async () => {
  const pool = server.context.db.$client
  pool.once("acquire", (client) => void client.end())

  await expect(withTransaction(server.context, noop)).rejects.toThrow("begin")

  expect(pool.totalCount - pool.idleCount).toBe(0)
})

it("drops a nested transaction's effects when the outer one rolls back", async () => {
  const effect = vi.fn()

  const outcome = withTransaction(server.context, async (context) => {
    await withTransaction(context, async ({ afterCommit }) => afterCommit(effect))
    throw new Error("Rolled back")
  })

  await expect(outcome).rejects.toThrow("Rolled back")
  expect(effect).not.toHaveBeenCalled()
})
