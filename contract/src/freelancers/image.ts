import { z } from "zod"
import { idSchema } from "../core/index.ts"

export const imageSchema = z
  .object({
    id: idSchema,
    /** The large size. Lists use `thumbnail_url`. */
    image_url: z.string(),
    thumbnail_url: z.string(),
    blurhash: z.string(),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: "Image" })
export type StoredImage = z.infer<typeof imageSchema>

export const portfolioItemSchema = imageSchema
  .extend({ caption: z.string() })
  .meta({ id: "PortfolioItem" })
export type PortfolioItem = z.infer<typeof portfolioItemSchema>
