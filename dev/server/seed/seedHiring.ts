import type { Seeder } from "./seeder.ts"

export const seedHiring: Seeder = () => Promise.resolve()
