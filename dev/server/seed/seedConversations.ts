import type { Seeder } from "./seeder.ts"

export const seedConversations: Seeder = () => Promise.resolve()
