export * from "./coachMessage.ts"
export * from "./endpoints.ts"
export * from "./suggestion.ts"
export * from "./thread.ts"
