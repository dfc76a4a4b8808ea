import { endpoints } from "@sekka/contract"
import { findRevealedContacts } from "#features/conversations/revealedContacts.ts"
import { presentImage } from "#features/images/loadImages.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { defineRoute } from "#platform/http/route.ts"
import { deletePhoto, replacePhoto } from "./photo.ts"
import { addPortfolioItem, deletePortfolioItem, updatePortfolioItem } from "./portfolio.ts"
import { presentDetails, presentOwnProfile } from "./presentProfile.ts"
import { findProfile, saveProfile, upsertProfile } from "./profiles.ts"
import { browseFreelancers } from "./search/browseFreelancers.ts"
import { suggestSkills } from "./suggestSkills.ts"
import { listVisibleProfiles } from "./visibleProfiles.ts"

export const freelancerRoutes = [
  defineRoute(endpoints.browseFreelancers, (context, { user, query }) =>
    browseFreelancers(context, user.id, query),
  ),

  defineRoute(endpoints.getFreelancer, async (context, { user, params }) => {
    const [row] = await listVisibleProfiles(context, user.id, [params.user_id])
    const { profile, owner, rateEgp } = requireFound(row)
    return {
      ...(await presentDetails(context, profile, owner)),
      ...(await findRevealedContacts(context, user.id, owner.id)),
      rate_egp: rateEgp,
    }
  }),

  defineRoute(endpoints.getOwnProfile, async (context, { user }) => {
    const profile = (await findProfile(context, user.id)) ?? (await upsertProfile(context, user.id))
    return presentOwnProfile(context, profile, user)
  }),

  defineRoute(endpoints.saveProfile, async (context, { user, body }) =>
    presentOwnProfile(context, await saveProfile(context, user.id, body), user),
  ),

  defineRoute(endpoints.suggestProfileSkills, (_context, { query }) => ({
    items: suggestSkills(query.headline),
    next_cursor: null,
  })),

  defineRoute(endpoints.uploadPhoto, async (context, { user, file }) => {
    await context.rateLimiter.consume("imageUploads", user.id)
    return presentImage(context, await replacePhoto(context, user.id, file))
  }),

  defineRoute(endpoints.deletePhoto, async (context, { user }) => {
    await deletePhoto(context, user.id)
    return {}
  }),

  defineRoute(endpoints.addPortfolioItem, async (context, { user, body, file }) => {
    await context.rateLimiter.consume("imageUploads", user.id)
    const upload = { bytes: file, caption: body.caption, clientId: body.client_id }
    return presentImage(context, await addPortfolioItem(context, user.id, upload))
  }),

  defineRoute(endpoints.updatePortfolioItem, async (context, { user, params, body }) =>
    presentOwnProfile(context, await updatePortfolioItem(context, user.id, params.id, body), user),
  ),

  defineRoute(endpoints.deletePortfolioItem, async (context, { user, params }) =>
    presentOwnProfile(context, await deletePortfolioItem(context, user.id, params.id), user),
  ),
]
