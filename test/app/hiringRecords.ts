import { createFreelancer, createSample, LOGO_DESIGN } from "./freelancerRecords.ts"

export const SAMPLE = createSample("00000000-0000-4000-8000-0000000000a1", "Café logo")

/** Has the fields of both a Job and a JobPost. */
export const createPost = (fields = {}) => ({
  id: "00000000-0000-4000-8000-0000000000b1",
  source: "app",
  hirer_id: "00000000-0000-4000-8000-0000000000c1",
  title: "Logo for a café",
  company: "Hany Fawzy",
  description: "For the sign and the cups.",
  skills: [LOGO_DESIGN.id],
  concepts: [LOGO_DESIGN],
  city: null,
  other_cities: [],
  town: null,
  remote: true,
  job_types: ["freelance"],
  level: null,
  eligibility: "eligible",
  budget_min: 1000,
  budget_max: 2000,
  currency: "EGP",
  pay_period: "job",
  fits_rate: false,
  scam_signs: [],
  questions: [],
  needed_by: null,
  original_url: null,
  external_ref: null,
  posted_at: "2027-01-01T10:00:00.000Z",
  status: "open",
  expires_at: "2199-01-01T10:00:00.000Z",
  application_counts: { submitted: 0, shortlisted: 0, rejected: 0 },
  new_applicants: [],
  ...fields,
})

export const createApplication = (fields = {}) => {
  const freelancer = createFreelancer()
  const post = createPost()
  return {
    id: "00000000-0000-4000-8000-0000000000d1",
    job_id: post.id,
    job_title: post.title,
    freelancer_id: freelancer.user_id,
    freelancer: { ...freelancer, id: freelancer.user_id, has_public_profile: true },
    price_egp: 1500,
    note: "",
    portfolio_ids: [SAMPLE.id],
    portfolio: [SAMPLE],
    questions: [],
    answers: [],
    status: "submitted",
    conversation_id: null,
    has_deal: false,
    created_at: post.posted_at,
    ...fields,
  }
}
