import { addJob } from "../addJob.ts"
import { finishDeal, sendText, startChat } from "../conversations.ts"
import { sendDigests } from "../digests.ts"
import { addSample, createTestImage, signUpFreelancer } from "../freelancers.ts"
import { applyToJob, postJob, setApplicationStatus } from "../hiring.ts"
import { reportItem } from "../moderation.ts"
import { trackJob } from "../trackers.ts"

/** Words that occur nowhere else, by who may read the text that holds them. */
export const MARKERS = { private: "zqprivate", shared: "zqshared", public: "zqpublic" }

export const OWNER_ACCOUNT = {
  name: "Zubaida Qorashi",
  identifier: "zq.login@example.com",
  phone_e164: "+201098765432",
  socials: ["https://social.example/zq.social"],
  digest_on: true,
  checkins_consent: true,
}

export const CONTACT_TRACES = ["zq.login", "1098765432", "zq.social"]
export const NAME_TRACES = OWNER_ACCOUNT.name.split(" ")

const addJobSearchRecords = async (server, owner) => {
  const text = `accountant in Cairo ${MARKERS.private}`
  await owner.call("replaceAboutMe", { body: { experience: text } })
  const tracker = await trackJob(server, owner)
  await tracker.createPlan()
  await tracker.update({ note: text, stage: "applied" })
  const { plan } = await owner.call("addPlanStep", { params: tracker.params, body: { text } })
  const pasted = await owner.call("pasteJobs", {
    body: { text: `We are hiring an ${text}.\nRequirements: good Excel. Salary 8000 EGP.` },
  })
  return {
    tracker,
    step: plan.steps.find((step) => step.text === text),
    pastedJob: pasted.items[0],
    coachReply: await owner.call("sendCoachMessage", { body: { text } }),
    practice: await owner.call("startPractice", { body: { role: text } }),
  }
}

const addDigestRecords = async (server, owner) => {
  const savedSearch = await owner.call("createSavedSearch", {
    body: { text: `accountant in Cairo ${MARKERS.private}` },
  })
  const importedJob = await addJob(server)
  await sendDigests(server)
  await owner.call("hideJob", { params: { id: importedJob.id } })
  await owner.call("muteJobTrait", {
    params: { id: "city:cairo" },
    body: { job_id: importedJob.id },
  })
  const [digest] = (await owner.call("listDigests")).items
  const [notification] = (await owner.call("listNotifications")).items
  return { savedSearch, importedJob, digest, notification }
}

const addHirerRecords = async (owner, partner) => {
  const post = await postJob(owner, {
    description: `A logo for the sign of ${MARKERS.public}, a new bookshop.`,
    client_id: "post",
  })
  const application = await applyToJob(partner, post, { note: MARKERS.shared })
  const { conversation_id } = await setApplicationStatus(owner, application, "shortlisted")
  const hireReply = await owner.call("sendHireMessage", {
    body: { text: `I need a logo designer ${MARKERS.private}` },
  })
  return { post, application, applicationChat: { id: conversation_id }, hireReply }
}

const addFreelancerRecords = async (server, owner, partner) => {
  const sample = await addSample(owner, { caption: MARKERS.public })
  await owner.call("uploadPhoto", { file: await createTestImage().jpeg().toBuffer() })
  await applyToJob(owner, await postJob(partner), { portfolio_ids: [sample.id] })
  const chat = await startChat(server, { hirer: partner, freelancer: owner })
  await sendText(server, chat, owner, `${MARKERS.shared}, call 01098765432`)
  await finishDeal(chat)
  for (const author of [owner, partner])
    await author.call("createReview", { params: chat.params, body: { stars: 5 } })
  return { sample, chat }
}

/** Creates `owner`, who has used every feature, and `partner`, who has worked with them. */
export const createActiveAccount = async (server) => {
  const owner = await signUpFreelancer(server, { account: OWNER_ACCOUNT, bio: MARKERS.public })
  const partner = await signUpFreelancer(server, {
    account: { digest_on: true, checkins_consent: true },
  })
  await partner.call("createSavedSearch", { body: { text: "logo design" } })
  await owner.call("blockUser", { body: { user_id: (await server.signUp()).id } })
  return {
    owner,
    partner,
    ...(await addJobSearchRecords(server, owner)),
    ...(await addHirerRecords(owner, partner)),
    ...(await addDigestRecords(server, owner)),
    ...(await addFreelancerRecords(server, owner, partner)),
    report: await reportItem(partner, "profile", owner),
  }
}
