import type { Seeder } from "./seeder.ts"

export const seedReports: Seeder = () => Promise.resolve()
