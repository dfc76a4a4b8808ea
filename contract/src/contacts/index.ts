export * from "./contactDetails.ts"
export * from "./findContacts.ts"
export * from "./maskContacts.ts"
export * from "./publicText.ts"
