const JOB = {
  id: "job-1",
  source: "external",
  title: "Junior Accountant",
  company: "Delta Foods",
  concepts: [],
  city: "dakahlia",
  other_cities: [],
  town: null,
  remote: false,
  job_types: [],
  original_url: "https://jobs.example/1",
  posted_at: "2027-01-07T10:00:00.000Z",
  status: "open",
}

const createStep = (id, text, fields = {}) => ({
  id,
  text,
  kind: "show_first",
  stage: "saved",
  detail: null,
  draft: null,
  done: false,
  due: "2027-01-10",
  ...fields,
})

export const TRACKER = {
  id: "tracker-1",
  job_id: JOB.id,
  job: JOB,
  stage: "saved",
  note: "",
  interview_date: null,
  archived: false,
  updated_at: "2027-01-08T10:00:00.000Z",
  plan: {
    id: "plan-1",
    tracker_id: "tracker-1",
    can_improve_drafts: true,
    steps: [
      createStep("step-1", "Put Excel first"),
      createStep("step-2", "Send your note", { kind: "apply", draft: "Hello, I'm applying." }),
    ],
  },
}

export const TRACKER_PAGE = { items: [TRACKER], next_cursor: null }
