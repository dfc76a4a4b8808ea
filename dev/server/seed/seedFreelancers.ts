import type { Seeder } from "./seeder.ts"

export const seedFreelancers: Seeder = () => Promise.resolve()
