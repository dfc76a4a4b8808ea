import {
  LIMITS,
  MAX_SAVED_SEARCHES,
  toSavedSearchKey,
  type Language,
  type SavedSearchInput,
} from "@sekka/contract"
import { and, desc, eq } from "drizzle-orm"
import { lockUser } from "#features/accounts/users.ts"
import { listQueryChips, normalizeJobQuery, parseJobQuery } from "#language/index.ts"
import type { DataContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { computeHash } from "#platform/hashing.ts"
import { InvalidInputError, NotFoundError } from "#platform/http/apiErrors.ts"
import { describeQuery } from "./describeQuery.ts"
import { messages } from "./messages.ts"
import { savedSearches, type SavedSearchRow } from "./tables.ts"

export const presentSavedSearch = (row: SavedSearchRow, language: Language) => ({
  ...describeQuery(row.query, language),
  id: row.id,
  text: row.text,
  query: row.query,
  created_at: row.createdAt,
})

export const listSavedSearches = ({ db }: DataContext, userId: string) =>
  db
    .select()
    .from(savedSearches)
    .where(eq(savedSearches.userId, userId))
    .orderBy(desc(savedSearches.createdAt), savedSearches.id)

const resolveQuery = (input: SavedSearchInput) => {
  const query = input.query ? normalizeJobQuery(input.query) : parseJobQuery(input.text ?? "")
  if (listQueryChips(query).length === 0) {
    throw new InvalidInputError({ text: messages.searchNotUnderstood })
  }
  if (JSON.stringify(query).length > LIMITS.messageLength) {
    throw new InvalidInputError({ text: messages.searchTooLong })
  }
  return query
}

/** Follows a search, or returns the one that the user already follows with the same meaning. */
export const createSavedSearch = (context: DataContext, userId: string, input: SavedSearchInput) =>
  withTransaction(context, async (transactionContext) => {
    const { db, clock } = transactionContext
    const query = resolveQuery(input)
    const queryKey = computeHash(toSavedSearchKey(query))

    // The lock keeps racing requests within MAX_SAVED_SEARCHES.
    await lockUser(transactionContext, userId)
    const existingRows = await listSavedSearches(transactionContext, userId)
    const duplicate = existingRows.find((row) => row.queryKey === queryKey)
    if (duplicate) return duplicate
    if (existingRows.length >= MAX_SAVED_SEARCHES) {
      throw new InvalidInputError({ text: messages.tooManySearches }, "too_many_saved_searches")
    }

    const values = { userId, queryKey, query, text: input.text, createdAt: clock.now() }
    return getOnlyRow(await db.insert(savedSearches).values(values).returning())
  })

export const deleteSavedSearch = async ({ db }: DataContext, userId: string, searchId: string) => {
  const { rowCount } = await db
    .delete(savedSearches)
    .where(and(eq(savedSearches.id, searchId), eq(savedSearches.userId, userId)))
  if (rowCount === 0) throw new NotFoundError()
}
