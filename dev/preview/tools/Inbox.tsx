import { useDevQuery } from "./devApi.ts"

const MAX_VISIBLE_ITEMS = 20

interface InboxItem {
  to: string
  text: string
  subject?: string
  code?: string
}

const Inbox = () => {
  const { data } = useDevQuery<{ items: InboxItem[] }>("/inbox.json", { isPolled: true })
  const items = data?.items ?? []

  return (
    <section>
      <h2>Inbox</h2>
      {items.length === 0 && <p>Sign-in codes, e-mails and text messages arrive here.</p>}
      {items.slice(0, MAX_VISIBLE_ITEMS).map(({ to, text, subject, code }, index) => (
        <details key={items.length - index}>
          <summary>
            <strong dir="auto">{code ?? subject ?? "Text message"}</strong> <small>{to}</small>
          </summary>
          <p dir="auto">{text}</p>
        </details>
      ))}
    </section>
  )
}

export default Inbox
