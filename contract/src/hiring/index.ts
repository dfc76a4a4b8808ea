export * from "./application.ts"
export * from "./assistant.ts"
export * from "./endpoints.ts"
export * from "./jobPost.ts"
