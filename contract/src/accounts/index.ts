export * from "./age.ts"
export * from "./endpoints.ts"
export * from "./identifier.ts"
export * from "./user.ts"
