import pg from "pg"

const UNIQUE_VIOLATION = "23505"

/** For statements that always yield a row, such as a plain insert with `returning`. */
export const getOnlyRow = <Row>(rows: Row[]) => {
  const [row] = rows
  if (row === undefined) throw new Error("Expected one row, got none")
  return row
}

export const isUniqueViolation = (error: unknown) =>
  error instanceof Error &&
  error.cause instanceof pg.DatabaseError &&
  error.cause.code === UNIQUE_VIOLATION
