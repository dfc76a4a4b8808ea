import type { Seeder } from "./seeder.ts"

export const seedTrackers: Seeder = () => Promise.resolve()
