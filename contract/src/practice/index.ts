export * from "./endpoints.ts"
export * from "./practice.ts"
