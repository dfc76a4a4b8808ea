import { TZDate } from "@date-fns/tz"
import { CAIRO_TIME_ZONE } from "@sekka/contract"
import { addDays, format, set } from "date-fns"
import { runSweeps } from "../backgroundWork.ts"
import type { DevAction } from "./devAction.ts"

export const moveToTomorrowMorning: DevAction = {
  id: "tomorrow-morning",
  label: "Move to tomorrow morning",
  async run(context, clock) {
    const morning = set(addDays(new TZDate(clock.now(), CAIRO_TIME_ZONE), 1), {
      hours: 10,
      minutes: 5,
    })
    clock.moveTo(morning)
    await runSweeps(context)
    return `It is now ${format(morning, "EEEE d MMMM, HH:mm")} in Cairo.`
  },
}
