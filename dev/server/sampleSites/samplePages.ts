import { detectMainScript } from "@sekka/contract"
import { escape } from "es-toolkit"
import { FRESH_HOST, listFreshPostings } from "./freshPostings.ts"
import { loadSamplePostings, type SamplePosting } from "./samplePostings.ts"

const NOTICE = {
  en: "This is a sample page. The firm and the vacancy are made up, so there is nowhere to apply.",
  ar: "دي صفحة تجريبية. الشركة والوظيفة مش حقيقيين، فمفيش تقديم.",
}

const STYLE = `
  body { margin: 0; font: 16px/1.7 system-ui, sans-serif; color: #1c2733; background: #eef2f6 }
  header { padding: 14px 20px; font-weight: 700; color: #fff; background: #1d4e89 }
  main, aside { max-width: 640px; margin: 16px auto; padding: 16px 20px; background: #fff }
  aside { color: #6b4500; background: #fff3dc }
  h1 { margin: 0; font-size: 22px; line-height: 1.4 }
  p { white-space: pre-line }`

const toJsonLd = (posting: SamplePosting) =>
  JSON.stringify({
    "@context": "https://schema.org",
    "@type": "JobPosting",
    title: posting.title,
    description: posting.description,
    hiringOrganization: { "@type": "Organization", name: posting.company },
    jobLocation: { "@type": "Place", address: posting.location },
    jobLocationType: posting.remote === "remote" ? "TELECOMMUTE" : undefined,
    employmentType: posting.employment_type,
    baseSalary: posting.salary,
  }).replaceAll("<", "\\u003c")

const renderPage = (posting: SamplePosting, host: string) => {
  const language = detectMainScript(posting.description) ?? "en"
  const facts = [posting.company, posting.location, posting.salary].filter(Boolean).join(" · ")
  return `<!doctype html>
<html lang="${language}" dir="${language === "ar" ? "rtl" : "ltr"}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escape(posting.title)}</title>
<script type="application/ld+json">${toJsonLd(posting)}</script>
<style>${STYLE}</style>
<header>${escape(host)}</header>
<aside>${NOTICE[language]}</aside>
<main><h1>${escape(posting.title)}</h1><p>${escape(facts)}</p><p>${escape(posting.description)}</p></main>
</html>`
}

/** Returns the HTML of the sample posting at `url`, or undefined if there is none. */
export const findSamplePage = async (url: URL) => {
  const postings =
    url.host === FRESH_HOST
      ? listFreshPostings(Number(url.searchParams.get("batch")))
      : await loadSamplePostings()
  const posting = postings.find((candidate) => candidate.url === url.href)
  return posting && renderPage(posting, url.host)
}
