import type { Seeder } from "./seeder.ts"

export const seedPostings: Seeder = () => Promise.resolve()
