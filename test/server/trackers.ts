import { addJob } from "./addJob.ts"

export const ACCOUNTANT_JOB = {
  title: "Junior Accountant",
  originalUrl: "https://jobs.example/junior-accountant",
  description: [
    "Responsibilities",
    "• Prepare the weekly supplier payments",
    "",
    "Requirements",
    "• Bachelor's degree in accounting",
    "• 1-3 years of experience",
    "• Good Excel",
    "• Familiarity with e-invoicing",
    "• Good English",
  ].join("\n"),
}

/** Stores a job and saves it for `user`. Returns the tracker's id with calls bound to it. */
export const trackJob = async (server, user, jobFields = ACCOUNTANT_JOB) => {
  const job = await addJob(server, jobFields)
  const { id } = await user.call("createTracker", { body: { job_id: job.id } })
  const params = { id }
  return {
    id,
    jobId: job.id,
    params,
    read: () => user.call("getTracker", { params }),
    update: (body) => user.call("updateTracker", { params, body }),
    createPlan: () => user.call("createPlan", { params }),
    updateStep: (step, body) =>
      user.call("updatePlanStep", { params: { id, step_id: step.id }, body }),
  }
}

export const findStep = (plan, kind) => plan.steps.find((step) => step.kind === kind)
