export * from "./endpoints.ts"
export * from "./pastedJob.ts"
