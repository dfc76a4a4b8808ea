export * from "./endpoints.ts"
export * from "./job.ts"
export * from "./rateFit.ts"
