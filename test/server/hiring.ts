import { addSample } from "./freelancers.ts"

export const JOB_POST = {
  title: "Logo for a bookshop",
  description: "We open next month and need a logo for the sign and the bags.",
  skills: ["logo-design"],
  remote: true,
  budget_min: 400,
  budget_max: 800,
}

/** `fields` are those of POST /jobs. */
export const postJob = (hirer, fields = {}) =>
  hirer.call("createJobPost", { body: { ...JOB_POST, ...fields } })

/** Returns a valid request to apply to `job`, uploading a sample unless `fields` names some. */
export const createApplicationRequest = async (freelancer, job, fields = {}) => ({
  params: { id: job.id },
  body: {
    price_egp: 600,
    note: "I can start tomorrow.",
    portfolio_ids: fields.portfolio_ids ?? [(await addSample(freelancer)).id],
    answers: job.questions.map(() => "Yes"),
    ...fields,
  },
})

export const applyToJob = async (freelancer, job, fields = {}) =>
  freelancer.call("createApplication", await createApplicationRequest(freelancer, job, fields))

export const setApplicationStatus = (user, application, status) =>
  user.call("updateApplication", { params: { id: application.id }, body: { status } })
