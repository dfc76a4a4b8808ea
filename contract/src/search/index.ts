export * from "./endpoints.ts"
export * from "./jobQuery.ts"
