import {
  formatNumber,
  GOVERNORATE_NAMES,
  type Digest,
  type DigestJob,
  type Language,
} from "@sekka/contract"
import { compact, uniq } from "es-toolkit"
import {
  COLORS,
  renderHeading,
  renderParagraph,
  renderUserText,
} from "#features/notifications/mail/layout.ts"
import { createOpenUrl } from "#features/notifications/mail/links.ts"
import { markup } from "#features/notifications/mail/markup.ts"
import type { TopicMail } from "#features/notifications/mail/sendTopicMail.ts"
import { REMOTE_LABEL } from "#language/query/labels.ts"
import type { ServerContext } from "#platform/context.ts"
import { messages, PAY_PERIOD_LABELS } from "../messages.ts"

const DATE_OPTIONS = { weekday: "long", day: "numeric", month: "long", timeZone: "UTC" } as const
const DATE_FORMATS = {
  en: new Intl.DateTimeFormat("en-GB", DATE_OPTIONS),
  ar: new Intl.DateTimeFormat("ar-EG-u-nu-latn", DATE_OPTIONS),
}

const describePay = (job: DigestJob, language: Language) => {
  const range = uniq(compact([job.budget_min, job.budget_max]))
    .map(formatNumber)
    .join("–")
  if (!range) return null
  const currency = job.currency === "EGP" ? messages.egp[language] : job.currency
  return compact([
    job.budget_max === null && messages.payFrom[language],
    job.budget_min === null && messages.payUpTo[language],
    ...(language === "en" ? [currency, range] : [range, currency]),
    job.pay_period && PAY_PERIOD_LABELS[job.pay_period][language],
  ]).join(" ")
}

const listFacts = (job: DigestJob, language: Language) => {
  const place = job.remote ? REMOTE_LABEL : (job.town ?? (job.city && GOVERNORATE_NAMES[job.city]))
  return compact([job.company, place?.[language]])
}

const renderTag = (label: string, color: string, background: string) =>
  markup`<span style="display:inline-block;margin-top:8px;padding:3px 8px;border-radius:6px;background:${background};color:${color};font-size:12px;font-weight:600">${label}</span> `

const renderJob = (context: ServerContext, job: DigestJob, language: Language) => {
  const url = createOpenUrl(context, { type: "job", job_id: job.id })
  const facts = listFacts(job, language).map(
    (fact, index) => markup`${index > 0 && " · "}${renderUserText(fact)}`,
  )
  const pay = describePay(job, language)
  return markup`
    <div style="margin-top:12px;padding:14px 16px;border:1px solid ${COLORS.hairline};border-radius:16px">
      <a href="${url}" style="color:${COLORS.brand};font-size:16px;font-weight:600;text-decoration:none">${renderUserText(job.title)}</a>
      ${renderParagraph(markup`${facts}`)}
      ${pay && renderTag(pay, COLORS.ink, COLORS.wash)}
      ${job.fits_rate && renderTag(messages.fitsRate[language], COLORS.success, COLORS.successTint)}
      ${job.reason && markup`<p style="margin:8px 0 0;font-size:13px">${job.reason}</p>`}
    </div>`
}

const toPlainText = (job: DigestJob, language: Language) =>
  compact([
    job.title,
    compact([
      ...listFacts(job, language),
      describePay(job, language),
      job.fits_rate && messages.fitsRate[language],
    ]).join(" · "),
    job.reason,
  ]).join("\n")

export const composeDigestMail = (
  context: ServerContext,
  digest: Digest,
  language: Language,
): TopicMail => {
  const heading = messages.newJobCount(digest.jobs.length)[language]
  const date = DATE_FORMATS[language].format(new Date(digest.sent_on))
  return {
    key: digest.id,
    // The date keeps mail readers from threading one day's digest under another's.
    subject: `${heading} · ${date}`,
    preview: digest.jobs.map((job) => job.title).join(" · "),
    content: markup`
      ${renderParagraph(date)}${renderHeading(heading)}${renderParagraph(digest.reason)}
      ${digest.jobs.map((job) => renderJob(context, job, language))}`,
    text: [
      `${heading}\n${digest.reason}`,
      ...digest.jobs.map((job) => toPlainText(job, language)),
    ].join("\n\n"),
    action: {
      label: messages.openDigest[language],
      target: { type: "digest", digest_id: digest.id },
    },
  }
}
