import gazetteer from "./gazetteer.json"
import type { GovernorateId } from "./governorates.ts"

export interface Town {
  /** Permanent, and unique across all governorates. */
  id: string
  en: string
  ar: string
  aliases?: string[]
  /** Ids of towns within an ordinary daily commute. The relation is symmetric; one side lists it. */
  near?: string[]
}

export interface GovernorateGeography {
  aliases: string[]
  /** Governorates that people commute to, nearest first. */
  neighbors: GovernorateId[]
  towns: Town[]
}

/** JSON imports widen ids to string; gazetteer.test.ts checks them. */
export const GAZETTEER = gazetteer as Record<GovernorateId, GovernorateGeography>
