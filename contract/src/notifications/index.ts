export * from "./endpoints.ts"
export * from "./events.ts"
export * from "./notification.ts"
export * from "./savedSearch.ts"
