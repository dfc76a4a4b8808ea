export { type Deadline, findDeadline } from "./dates/findDeadline.ts"
export { parseDate } from "./dates/parseDate.ts"
