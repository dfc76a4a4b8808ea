import { endpoints } from "@sekka/contract"
import { defineRoute } from "#platform/http/route.ts"
import { getOwnPost, listOwnPosts, presentPost } from "./ownPosts.ts"
import { closePost, renewPost } from "./postLifecycle.ts"
import { createPost, updatePost } from "./writePosts.ts"

export const jobPostRoutes = [
  defineRoute(endpoints.createJobPost, async (context, { user, body }) =>
    presentPost(context, user, await createPost(context, user.id, body)),
  ),

  defineRoute(endpoints.listJobPosts, (context, { user, query }) =>
    listOwnPosts(context, user, query.cursor),
  ),

  defineRoute(endpoints.getJobPost, async (context, { user, params }) =>
    presentPost(context, user, await getOwnPost(context, user.id, params.id)),
  ),

  defineRoute(endpoints.updateJobPost, async (context, { user, params, body }) =>
    presentPost(context, user, await updatePost(context, user.id, params.id, body)),
  ),

  defineRoute(endpoints.closeJobPost, async (context, { user, params }) =>
    presentPost(context, user, await closePost(context, user.id, params.id)),
  ),

  defineRoute(endpoints.renewJobPost, async (context, { user, params }) =>
    presentPost(context, user, await renewPost(context, user.id, params.id)),
  ),
]
