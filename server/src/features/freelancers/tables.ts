import {
  PROFILE_LIMITS,
  type Availability,
  type GovernorateId,
  type RateUnit,
  type Service,
} from "@sekka/contract"
import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"
import { instantColumn } from "#platform/database/columns.ts"

/** The concept ids found in each service's name, by index, and in each caption, by image id. */
export interface WorkTags {
  services: string[][]
  samples: Record<string, string[]>
}

export const freelancerProfiles = pgTable(
  "freelancer_profiles",
  {
    userId: userIdColumn().primaryKey(),
    photoId: uuid(),
    headline: text().notNull().default(""),
    bio: text().notNull().default(""),
    skills: text().array().notNull().default([]),
    services: jsonb().$type<Service[]>().notNull().default([]),
    rateEgp: integer(),
    rateUnit: text().$type<RateUnit>().notNull().default("job"),
    availability: text().$type<Availability>().notNull().default("available"),
    /** Image ids in display order. The first is the cover. */
    portfolioIds: uuid().array().notNull().default([]),
    isPublished: boolean().notNull().default(false),
    firstPublishedAt: instantColumn(),
    /** Set by a moderator. The profile then stays unpublished, and its photo is hidden. */
    takenDownAt: instantColumn(),

    ratingAverage: doublePrecision(),
    reviewCount: integer().notNull().default(0),
    /** How many different clients wrote the reviews. */
    clientCount: integer().notNull().default(0),
    finishedJobCount: integer().notNull().default(0),
    usualReplySeconds: integer(),

    workTags: jsonb().$type<WorkTags>().notNull().default({ services: [], samples: {} }),
    /** The INDEX_VERSION that produced `workTags` and this profile's rows in freelancer_terms. */
    indexVersion: text().notNull().default(""),
  },
  (table) => [
    index().on(table.indexVersion),
    check(
      "freelancer_profiles_taken_down_is_unpublished",
      sql`${table.takenDownAt} is null or not ${table.isPublished}`,
    ),
    check(
      "freelancer_profiles_portfolio_size",
      sql`cardinality(${table.portfolioIds}) <= ${sql.raw(String(PROFILE_LIMITS.portfolioSize))}`,
    ),
    check(
      "freelancer_profiles_publishable",
      sql`not ${table.isPublished} or (${table.headline} <> '' and cardinality(${table.skills}) > 0 and ${table.rateEgp} is not null)`,
    ),
  ],
)
export type ProfileRow = typeof freelancerProfiles.$inferSelect

/**
 * The inverted index of published profiles. Each row repeats what Browse filters and sorts by, and
 * each sort has a covering index, so a page is a short index scan however many profiles match.
 */
export const freelancerTerms = pgTable(
  "freelancer_terms",
  {
    userId: uuid()
      .notNull()
      .references(() => freelancerProfiles.userId, { onDelete: "cascade" }),
    term: text().notNull(),
    fit: smallint().notNull(),
    isRated: boolean().notNull(),
    /** Orders profiles of equal fit. Scores of rated and unrated profiles are not comparable. */
    score: integer().notNull(),
    priceEgp: integer().notNull(),
    /** The rating as shown, times ten. Zero when unrated. */
    ratingTenths: smallint().notNull(),
    city: text().$type<GovernorateId>(),
  },
  ({ userId, term, fit, isRated, score, priceEgp, ratingTenths, city }) => [
    primaryKey({ columns: [userId, term] }),
    index("freelancer_terms_by_match").on(
      term,
      isRated,
      fit,
      score,
      userId,
      priceEgp,
      ratingTenths,
      city,
    ),
    index("freelancer_terms_by_city").on(
      term,
      city,
      isRated,
      fit,
      score,
      userId,
      priceEgp,
      ratingTenths,
    ),
    index("freelancer_terms_by_rating").on(
      term,
      isRated,
      score,
      userId,
      priceEgp,
      ratingTenths,
      fit,
      city,
    ),
    index("freelancer_terms_by_price").on(
      term,
      priceEgp,
      userId,
      score,
      ratingTenths,
      fit,
      isRated,
      city,
    ),
  ],
)
export type TermRow = typeof freelancerTerms.$inferSelect
