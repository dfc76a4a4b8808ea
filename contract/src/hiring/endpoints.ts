import { z } from "zod"
import { threadSummarySchema } from "../coach/index.ts"
import { createPageSchema, defineEndpoint, idParamsSchema, pageQuerySchema } from "../core/index.ts"
import {
  applicationInputSchema,
  applicationSchema,
  applicationSortSchema,
  applicationStatusSchema,
} from "./application.ts"
import {
  hireMessageInputSchema,
  hireReplySchema,
  hireThreadSchema,
  postDraftSchema,
} from "./assistant.ts"
import { jobPostInputSchema, jobPostSchema, newJobPostSchema } from "./jobPost.ts"

const jobPostEndpoints = {
  createJobPost: defineEndpoint({
    method: "POST",
    path: "/jobs",
    summary: "Post a job",
    access: "member",
    body: newJobPostSchema,
    output: jobPostSchema,
  }),
  listJobPosts: defineEndpoint({
    method: "GET",
    path: "/me/posts",
    summary: "List your posts, open ones first",
    access: "member",
    query: pageQuerySchema,
    output: createPageSchema(jobPostSchema),
  }),
  getJobPost: defineEndpoint({
    method: "GET",
    path: "/me/posts/:id",
    summary: "Read one of your posts",
    access: "member",
    params: idParamsSchema,
    output: jobPostSchema,
  }),
  updateJobPost: defineEndpoint({
    method: "PUT",
    path: "/me/posts/:id",
    summary: "Edit a post",
    access: "member",
    params: idParamsSchema,
    body: jobPostInputSchema,
    output: jobPostSchema,
  }),
  closeJobPost: defineEndpoint({
    method: "POST",
    path: "/me/posts/:id/close",
    summary: "Close a post and tell its applicants",
    access: "member",
    params: idParamsSchema,
    output: jobPostSchema,
  }),
  renewJobPost: defineEndpoint({
    method: "POST",
    path: "/me/posts/:id/renew",
    summary: "Give a post a full lifetime from now, reopening it if it is closed",
    access: "member",
    params: idParamsSchema,
    output: jobPostSchema,
  }),
}

const optionalApplicationSchema = z.object({ application: applicationSchema.nullable() })

const applicationEndpoints = {
  createApplication: defineEndpoint({
    method: "POST",
    path: "/jobs/:id/applications",
    summary: "Apply to a job posted in the app",
    access: "member",
    params: idParamsSchema,
    body: applicationInputSchema,
    output: applicationSchema,
  }),
  listApplications: defineEndpoint({
    method: "GET",
    path: "/jobs/:id/applications",
    summary: "List the applications to your post",
    access: "member",
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      status: applicationStatusSchema.optional(),
      sort: applicationSortSchema.default("newest"),
    }),
    output: createPageSchema(applicationSchema),
  }),
  getOwnApplication: defineEndpoint({
    method: "GET",
    path: "/jobs/:id/applications/mine",
    summary: "Read your own application to a job, if any",
    access: "member",
    params: idParamsSchema,
    output: optionalApplicationSchema,
  }),
  getConversationApplication: defineEndpoint({
    method: "GET",
    path: "/conversations/:id/application",
    summary: "Read the application that a conversation is about, if any",
    access: "member",
    params: idParamsSchema,
    output: optionalApplicationSchema,
  }),
  updateApplication: defineEndpoint({
    method: "PATCH",
    path: "/applications/:id",
    summary: "Shortlist, decline or restore an application as its hirer, or withdraw your own",
    access: "member",
    params: idParamsSchema,
    body: z.object({ status: applicationStatusSchema }),
    output: applicationSchema,
  }),
}

const assistantEndpoints = {
  sendHireMessage: defineEndpoint({
    method: "POST",
    path: "/hire/messages",
    summary: "Tell the hire assistant who you need",
    access: "member",
    body: hireMessageInputSchema,
    output: hireReplySchema,
  }),
  draftJobPost: defineEndpoint({
    method: "POST",
    path: "/hire/messages/:id/draft",
    summary: "Draft a job post for one need of a reply",
    access: "member",
    params: idParamsSchema,
    body: z.object({ group_index: z.int().min(0).default(0) }),
    output: postDraftSchema,
  }),
  listHireThreads: defineEndpoint({
    method: "GET",
    path: "/hire/threads",
    summary: "List your threads with the hire assistant",
    access: "member",
    query: pageQuerySchema,
    output: createPageSchema(threadSummarySchema),
  }),
  getHireThread: defineEndpoint({
    method: "GET",
    path: "/hire/threads/:id",
    summary: "Read the latest messages of one of your threads",
    access: "member",
    params: idParamsSchema,
    output: hireThreadSchema,
  }),
}

export const hiringEndpoints = {
  ...jobPostEndpoints,
  ...applicationEndpoints,
  ...assistantEndpoints,
}
