import { sql } from "drizzle-orm"

/**
 * SQL: an always-true condition that lets its transaction commit without waiting for the disk.
 * Heartbeats and read marks use it, so that their flushes do not delay those of messages. A database
 * crash can lose the last few, and the app sends both again when it reconnects.
 */
export const ASYNCHRONOUS_COMMIT = sql`set_config('synchronous_commit', 'off', true) is not null`
