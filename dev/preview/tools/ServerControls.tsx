import { CAIRO_TIME_ZONE } from "@sekka/contract"
import { useMutation } from "@tanstack/react-query"
import { postToDevServer, useDevQuery } from "./devApi.ts"

const HOUR_MS = 3_600_000
const CLOCK_STEPS = [
  { label: "+1 hour", hours: 1 },
  { label: "+1 day", hours: 24 },
  { label: "+5 days", hours: 120 },
]

const cairoTimeFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: CAIRO_TIME_ZONE,
  dateStyle: "full",
  timeStyle: "short",
})

/** The server's clock, and the actions that the dev server offers. */
const ServerControls = () => {
  const clock = useDevQuery<{ now: string }>("/clock", { isPolled: true })
  const actions = useDevQuery<{ items: { id: string; label: string }[] }>("/actions")
  const command = useMutation({
    mutationFn: ({ path, body }: { path: string; body?: object }) =>
      postToDevServer<{ message?: string }>(path, body),
    onSettled: () => clock.refetch(),
  })

  if (!clock.data) return null
  const now = new Date(clock.data.now)

  const advanceClock = (hours: number) =>
    command.mutate({ path: "/clock", body: { now: new Date(now.getTime() + hours * HOUR_MS) } })

  return (
    <section>
      <h2>Server</h2>
      <p>{cairoTimeFormat.format(now)} in Cairo</p>
      <fieldset disabled={command.isPending}>
        {CLOCK_STEPS.map(({ label, hours }) => (
          <button key={label} onClick={() => advanceClock(hours)}>
            {label}
          </button>
        ))}
        {actions.data?.items.map(({ id, label }) => (
          <button key={id} onClick={() => command.mutate({ path: `/actions/${id}` })}>
            {label}
          </button>
        ))}
      </fieldset>
      <p role="status">{(command.error ?? command.data)?.message}</p>
    </section>
  )
}

export default ServerControls
