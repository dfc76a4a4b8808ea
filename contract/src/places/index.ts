export * from "./gazetteer.ts"
export * from "./governorates.ts"
