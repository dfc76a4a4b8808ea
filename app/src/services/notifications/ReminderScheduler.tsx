import { limitAsync } from "es-toolkit"
import { useEffect } from "react"
import { usePorts } from "#services/ServicesContext.ts"
import { useTrackers } from "#services/trackers/useTrackers.ts"
import { listLocalReminders, reconcileReminders } from "./localReminders.ts"

// One at a time, so that an outdated run cannot schedule what a later one has cancelled.
const reconcileInOrder = limitAsync(reconcileReminders, 1)

/** Keeps local reminders equal to the cached plans, which include ticks made offline. */
const ReminderScheduler = () => {
  const { pushGateway, crashReporter } = usePorts()
  const trackers = useTrackers().data

  useEffect(() => {
    if (!pushGateway || !trackers) return
    const controller = new AbortController()
    const reminders = listLocalReminders(trackers, new Date())
    reconcileInOrder(pushGateway, reminders, controller.signal).catch(crashReporter.reportError)
    // Signing out unmounts this and cancels every reminder, after which none may be scheduled.
    return () => controller.abort()
  }, [pushGateway, crashReporter, trackers])

  return null
}

export default ReminderScheduler
