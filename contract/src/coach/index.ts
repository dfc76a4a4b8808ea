export * from "./endpoints.ts"
export * from "./thread.ts"
