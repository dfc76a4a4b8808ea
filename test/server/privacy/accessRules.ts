import { DEAL_TERMS } from "../conversations.ts"
import { PUBLISHED_PROFILE } from "../freelancers.ts"
import { JOB_POST } from "../hiring.ts"

// The status that each caller must get. The records in a request belong to another account,
// which has blocked the `blocked` caller.
const PUBLIC = { nobody: 200, suspended: 200, stranger: 200, blocked: 200, moderator: 200 }
const SIGNED_IN = { ...PUBLIC, nobody: 401 }
const MEMBERS = { ...SIGNED_IN, suspended: 403 }
const MODERATORS = { ...MEMBERS, stranger: 403, blocked: 403 }
const UNBLOCKED = { ...MEMBERS, blocked: 404 }
export const OWNER_ONLY = { ...UNBLOCKED, stranger: 404, moderator: 404 }

const withId = ({ id }, body = undefined) => ({ params: { id }, body })
const withThreadId = ({ thread_id }, body = undefined) => withId({ id: thread_id }, body)
const withBody = (body) => () => ({ body })

const withStepId = ({ tracker, step }, body = undefined) => ({
  params: { id: tracker.id, step_id: step.id },
  body,
})

const PASTED_FIELDS = {
  title: "Accountant",
  company: null,
  city: null,
  remote: true,
  budget_min: null,
  budget_max: null,
  currency: "EGP",
  pay_period: null,
}

/** Each endpoint's statuses, and a function from the fixture's records to a valid request. */
export const ACCESS_RULES = {
  requestSignInCode: [PUBLIC, withBody({ identifier: "visitor@example.com" })],
  createSession: [PUBLIC, async ({ requestCode }) => ({ body: await requestCode() })],
  getSupportContact: [PUBLIC],
  deleteSession: [SIGNED_IN],
  deleteAllSessions: [SIGNED_IN],
  getMe: [SIGNED_IN],
  exportPersonalData: [SIGNED_IN],
  requestDeletion: [SIGNED_IN],
  cancelDeletion: [SIGNED_IN],
  updateMe: [MEMBERS],
  addIdentity: [MEMBERS, async ({ requestCode }) => ({ body: await requestCode() })],

  sendCoachMessage: [MEMBERS, withBody({ text: "logo design" })],
  startCheckin: [OWNER_ONLY, ({ tracker }) => ({ body: { tracker_id: tracker.id } })],
  listCoachThreads: [MEMBERS],
  getCoachThread: [OWNER_ONLY, ({ coachReply }) => withThreadId(coachReply)],
  deleteCoachThread: [OWNER_ONLY, ({ coachReply }) => withThreadId(coachReply)],
  startPractice: [OWNER_ONLY, ({ pastedJob }) => ({ body: { job_id: pastedJob.id } })],
  answerPracticeQuestion: [OWNER_ONLY, ({ practice }) => withThreadId(practice, { text: "Yes" })],
  getPractice: [OWNER_ONLY, ({ practice }) => withThreadId(practice)],
  listPractices: [MEMBERS],
  sendHireMessage: [MEMBERS, withBody({ text: "I need a logo designer" })],
  draftJobPost: [OWNER_ONLY, ({ hireReply }) => withId(hireReply)],
  listHireThreads: [MEMBERS],
  getHireThread: [OWNER_ONLY, ({ hireReply }) => withThreadId(hireReply)],

  searchSkills: [MEMBERS],
  searchJobs: [MEMBERS],
  getJob: [UNBLOCKED, ({ post }) => withId(post)],
  getJobFit: [OWNER_ONLY, ({ pastedJob }) => withId(pastedJob)],
  pasteJobs: [MEMBERS, withBody({ text: "We are hiring a cashier in Giza. Salary 6000 EGP." })],
  correctPastedJob: [OWNER_ONLY, ({ pastedJob }) => withId(pastedJob, PASTED_FIELDS)],

  createTracker: [UNBLOCKED, ({ post }) => ({ body: { job_id: post.id } })],
  listTrackers: [MEMBERS],
  getTracker: [OWNER_ONLY, ({ tracker }) => withId(tracker)],
  updateTracker: [OWNER_ONLY, ({ tracker }) => withId(tracker, { note: "Edited" })],
  deleteTracker: [OWNER_ONLY, ({ tracker }) => withId(tracker)],
  createPlan: [OWNER_ONLY, ({ tracker }) => withId(tracker)],
  getPlan: [OWNER_ONLY, ({ tracker }) => withId(tracker)],
  addPlanStep: [OWNER_ONLY, ({ tracker }) => withId(tracker, { text: "Call them" })],
  updatePlanStep: [OWNER_ONLY, (records) => withStepId(records, { done: true })],
  deletePlanStep: [OWNER_ONLY, (records) => withStepId(records)],
  improveDraft: [OWNER_ONLY, ({ tracker }) => withId(tracker, { draft: "Hello" })],
  getMilestones: [MEMBERS],
  claimCelebration: [MEMBERS, () => ({ params: { stage: "applied" } })],
  getAboutMe: [MEMBERS],
  replaceAboutMe: [MEMBERS],
  addToAboutMe: [MEMBERS],
  extractAboutMe: [MEMBERS, withBody({ text: "I know Excel" })],

  browseFreelancers: [MEMBERS],
  getFreelancer: [UNBLOCKED, ({ owner }) => ({ params: { user_id: owner.id } })],
  listReviews: [UNBLOCKED, ({ owner }) => withId(owner)],
  getReputation: [UNBLOCKED, ({ owner }) => withId(owner)],
  getOwnProfile: [MEMBERS],
  saveProfile: [MEMBERS, withBody(PUBLISHED_PROFILE)],
  suggestProfileSkills: [MEMBERS, () => ({ query: { headline: "Designer" } })],
  uploadPhoto: [MEMBERS, ({ imageFile }) => ({ file: imageFile })],
  deletePhoto: [MEMBERS],
  addPortfolioItem: [MEMBERS, ({ imageFile }) => ({ file: imageFile })],
  updatePortfolioItem: [OWNER_ONLY, ({ sample }) => withId(sample, { position: 0 })],
  deletePortfolioItem: [OWNER_ONLY, ({ sample }) => withId(sample)],

  createJobPost: [MEMBERS, withBody(JOB_POST)],
  listJobPosts: [MEMBERS],
  getJobPost: [OWNER_ONLY, ({ post }) => withId(post)],
  updateJobPost: [OWNER_ONLY, ({ post }) => withId(post, JOB_POST)],
  closeJobPost: [OWNER_ONLY, ({ post }) => withId(post)],
  renewJobPost: [OWNER_ONLY, ({ post }) => withId(post)],
  createApplication: [UNBLOCKED, ({ createApplicationInput }) => createApplicationInput()],
  listApplications: [OWNER_ONLY, ({ post }) => withId(post)],
  getOwnApplication: [MEMBERS, ({ post }) => withId(post)],
  getConversationApplication: [MEMBERS, ({ applicationChat }) => withId(applicationChat)],
  updateApplication: [OWNER_ONLY, ({ application }) => withId(application, { status: "rejected" })],

  startConversation: [UNBLOCKED, ({ owner }) => ({ body: { user_id: owner.id } })],
  listConversations: [MEMBERS],
  countUnreadConversations: [MEMBERS],
  getConversation: [OWNER_ONLY, ({ chat }) => withId(chat)],
  renewConversation: [OWNER_ONLY, ({ chat }) => withId(chat)],
  listMessages: [OWNER_ONLY, ({ chat }) => withId(chat)],
  proposeDeal: [OWNER_ONLY, ({ chat }) => withId(chat, DEAL_TERMS)],
  agreeDeal: [OWNER_ONLY, ({ chat }) => withId(chat, { version: 1 })],
  declineDeal: [OWNER_ONLY, ({ chat }) => withId(chat, { version: 1 })],
  withdrawDeal: [OWNER_ONLY, ({ chat }) => withId(chat, { version: 1 })],
  finishDeal: [OWNER_ONLY, ({ chat }) => withId(chat)],
  createReview: [OWNER_ONLY, ({ chat }) => withId(chat, { stars: 1 })],

  listNotifications: [MEMBERS],
  getUnreadNotifications: [MEMBERS],
  markNotificationRead: [OWNER_ONLY, ({ notification }) => withId(notification)],
  markAllNotificationsRead: [MEMBERS],
  createSavedSearch: [MEMBERS, withBody({ text: "cashier" })],
  listSavedSearches: [MEMBERS],
  deleteSavedSearch: [OWNER_ONLY, ({ savedSearch }) => withId(savedSearch)],
  listDigests: [MEMBERS],
  getDigest: [OWNER_ONLY, ({ digest }) => withId(digest)],
  hideJob: [UNBLOCKED, ({ post }) => withId(post)],
  unhideJob: [MEMBERS, ({ importedJob }) => withId(importedJob)],
  muteJobTrait: [
    MEMBERS,
    ({ importedJob }) => withId({ id: "city:cairo" }, { job_id: importedJob.id }),
  ],
  unmuteJobTrait: [MEMBERS, () => withId({ id: "city:cairo" })],
  listMutedJobTraits: [MEMBERS],

  blockUser: [MEMBERS, ({ owner }) => ({ body: { user_id: owner.id } })],
  listBlocks: [MEMBERS],
  unblockUser: [MEMBERS, ({ owner }) => ({ params: { user_id: owner.id } })],
  createReport: [
    OWNER_ONLY,
    ({ chat }) => ({ body: { item: { type: "chat", id: chat.id }, reason: "spam" } }),
  ],
  getUnreadWarning: [MEMBERS],
  listReports: [MODERATORS],
  countOpenReports: [MODERATORS],
  getReport: [MODERATORS, ({ report }) => withId(report)],
  decideReport: [MODERATORS, ({ report }) => withId(report, { action: "dismiss", note: "Fine" })],
}
