export * from "./endpoints.ts"
export * from "./stage.ts"
