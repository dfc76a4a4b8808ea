import type { Seeder } from "./seeder.ts"

export const seedDigests: Seeder = () => Promise.resolve()
