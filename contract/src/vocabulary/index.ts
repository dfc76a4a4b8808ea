export * from "./concept.ts"
export * from "./endpoints.ts"
