import account from "./account.json"
import chat from "./chat.json"
import coach from "./coach.json"
import common from "./common.json"
import freelancers from "./freelancers.json"
import hiring from "./hiring.json"
import jobs from "./jobs.json"
import notifications from "./notifications.json"
import onboarding from "./onboarding.json"
import pasted from "./pasted.json"
import practice from "./practice.json"
import search from "./search.json"
import shell from "./shell.json"
import trackers from "./trackers.json"

export default {
  account,
  chat,
  coach,
  common,
  freelancers,
  hiring,
  jobs,
  notifications,
  onboarding,
  pasted,
  practice,
  search,
  shell,
  trackers,
}
