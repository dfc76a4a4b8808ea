import { z } from "zod"
import {
  createPageSchema,
  defineEndpoint,
  emptyOutputSchema,
  idParamsSchema,
  pageQuerySchema,
} from "../core/index.ts"
import { conceptSchema } from "../vocabulary/index.ts"
import { browseFiltersSchema, browsePageSchema } from "./browse.ts"
import { imageSchema, portfolioItemSchema } from "./image.ts"
import { userIdParamsSchema } from "./person.ts"
import { freelancerProfileSchema, ownProfileSchema } from "./profile.ts"
import { captionSchema, PROFILE_LIMITS, profileInputSchema } from "./profileInput.ts"

export const freelancerEndpoints = {
  browseFreelancers: defineEndpoint({
    method: "GET",
    path: "/freelancers",
    summary: "Find freelancers by work or by name",
    access: "member",
    query: browseFiltersSchema.extend(pageQuerySchema.shape),
    output: browsePageSchema,
  }),
  getFreelancer: defineEndpoint({
    method: "GET",
    path: "/freelancers/:user_id",
    summary: "Read a published profile",
    access: "member",
    params: userIdParamsSchema,
    output: freelancerProfileSchema,
  }),
  getOwnProfile: defineEndpoint({
    method: "GET",
    path: "/me/profile",
    summary: "Read the signed-in account's profile, published or not",
    access: "member",
    output: ownProfileSchema,
  }),
  saveProfile: defineEndpoint({
    method: "PUT",
    path: "/me/profile",
    summary: "Replace the profile. Publishing needs a headline, a skill and a rate",
    access: "member",
    body: profileInputSchema,
    output: ownProfileSchema,
  }),
  suggestProfileSkills: defineEndpoint({
    method: "GET",
    path: "/me/profile/suggested-skills",
    summary: "List the skills that suit a headline",
    access: "member",
    query: z.object({ headline: z.string().max(PROFILE_LIMITS.headlineLength) }),
    output: createPageSchema(conceptSchema),
  }),
  uploadPhoto: defineEndpoint({
    method: "POST",
    path: "/me/photo",
    summary: "Replace the profile photo",
    access: "member",
    fileField: "image",
    output: imageSchema,
  }),
  deletePhoto: defineEndpoint({
    method: "DELETE",
    path: "/me/photo",
    summary: "Remove the profile photo",
    access: "member",
    output: emptyOutputSchema,
  }),
  addPortfolioItem: defineEndpoint({
    method: "POST",
    path: "/me/portfolio",
    summary: "Add a work sample. Repeating a client_id returns the sample it created",
    access: "member",
    fileField: "image",
    body: z.object({
      caption: captionSchema.default(""),
      client_id: z.string().min(1).max(64).optional(),
    }),
    output: portfolioItemSchema,
  }),
  updatePortfolioItem: defineEndpoint({
    method: "PATCH",
    path: "/me/portfolio/:id",
    summary: "Change a work sample's caption or position. Position 0 is the cover",
    access: "member",
    params: idParamsSchema,
    body: z
      .object({
        caption: captionSchema,
        position: z
          .int()
          .min(0)
          .max(PROFILE_LIMITS.portfolioSize - 1),
      })
      .partial(),
    output: ownProfileSchema,
  }),
  deletePortfolioItem: defineEndpoint({
    method: "DELETE",
    path: "/me/portfolio/:id",
    summary: "Remove a work sample. Applications that include it keep showing it",
    access: "member",
    params: idParamsSchema,
    output: ownProfileSchema,
  }),
}
