import { chunk } from "es-toolkit"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { readRecords } from "./formats/readRecords.ts"
import { readPostings } from "./readPostings.ts"
import { SourceError } from "./sourceError.ts"

/** Gives each record's posting, or the reason for skipping it. */
const readText = async (text) => {
  const byteChunks = chunk([...Buffer.from(text)], 7).map((bytes) => Uint8Array.from(bytes))
  const results = []
  for await (const result of readPostings(readRecords(byteChunks))) {
    results.push(result.reason ? `${result.position}: ${result.reason}` : result.posting)
  }
  return results
}
const readTitles = async (text) => (await readText(text)).map((result) => result.title ?? result)
const readFields = async (fields) =>
  (await readText(JSON.stringify({ title: "Cook", description: "Cooks.", ...fields })))[0]

const LINK = "https://jobs.example/1"
const JOB_POSTING = {
  "@type": "JobPosting",
  title: "محاسب",
  description: "<p>R&amp;D costs</p>",
  url: LINK,
  hiringOrganization: { name: "Nour" },
  jobLocation: [{ address: { addressLocality: "Tanta" } }],
}
const FLAT_POSTING = {
  title: "محاسب",
  company: "Nour",
  location: "Tanta",
  description: "R&D costs",
  url: LINK,
}

test.each([
  [
    "RSS",
    `<rss><channel><title>Jobs</title><item><title>Nour: محاسب</title><job:location>Tanta</job:location><link>${LINK}</link><description>R&D&nbsp;costs</description></item></channel></rss>`,
  ],
  [
    "Atom",
    `<feed><entry><title>محاسب</title><company>Nour</company><location>Tanta</location><link rel="edit" href="https://jobs.example/edit"/><link href="${LINK}"/><content type="xhtml"><div>R&amp;D <b>costs</b></div></content></entry></feed>`,
  ],
  [
    "job XML",
    `<source><job><title><![CDATA[ محاسب ]]></title><company>Nour</company><city>Tanta</city><url>${LINK}</url><description>&lt;p&gt;R&amp;amp;D costs&lt;/p&gt;</description></job></source>`,
  ],
  [
    "JSON Feed",
    JSON.stringify({
      version: "https://jsonfeed.org/version/1.1",
      items: [{ title: "محاسب", url: LINK, content_text: "R&D costs", _job: JOB_POSTING }],
    }),
  ],
  [
    "JSON-LD",
    `<!doctype html><script type="application/ld+json">${JSON.stringify({ "@graph": [{ "@type": "WebSite" }, JOB_POSTING] })}</script>`,
  ],
  [
    "microdata",
    `<html><link rel="canonical" href="${LINK}"><div itemscope itemtype="https://schema.org/JobPosting"><h1 itemprop="title">محاسب</h1><p itemprop="hiringOrganization" itemscope><b itemprop="name">Nour</b></p><p itemprop="jobLocation">Tanta</p><p itemprop="description">R&amp;D costs</p></div>`,
  ],
  ["wrapped JSON", JSON.stringify({ data: { vacancies: [FLAT_POSTING] } }, null, 2)],
  ["JSON Lines", `\n${JSON.stringify(FLAT_POSTING)}\r\n\n`],
  ["CSV", `Job Title,Company Name,City,Job_Description,Link\nمحاسب,Nour,Tanta,"R&D costs",${LINK}`],
  [
    "Arabic CSV",
    `\uFEFFوظائف يناير;;\r\n;;\r\nم;المسمى الوظيفي;الشركه;المحافظة;الوصف;الرابط\r\n;;;\r\n١;محاسب;Nour;Tanta;R&D costs;${LINK}\r\n`,
  ],
])("reads %s", async (_format, text) => {
  expect(await readText(text)).toMatchObject([FLAT_POSTING])
})

describe("a bad record does not stop the rest", () => {
  test.each([
    [
      '{"title":"A","description":"a"}\n{"title":\n{"title":"C","description":"c"}',
      "line 2: invalid JSON",
    ],
    ['title,description\nA,a\nB,"never closed\nC,"c, d"', "line 3: a quoted cell is not closed"],
    ['title,description\nA,a\nB,"never closed\nC,c', "line 3: a quoted cell is not closed"],
    ["title,description\nA,a\nB,b,extra\nC,c", "line 3: more cells than the header has columns"],
    ["title,description\nA,a\nB,N/A\nC,c", "line 3: no description"],
    [
      '[{"title":"A","description":"a"},null,{"title":"C","description":"c"}]',
      "record 2: not a JSON object",
    ],
    [
      "<jobs><job><title>A</title><body>a</body></job><job><body>b</body><job><title>C</title><body>c</body></job></jobs>",
      "record 2: no title",
    ],
  ])("in %j", async (text, expected) => {
    expect(await readTitles(text)).toEqual(["A", expected, "C"])
  })
})

test.each([
  ["<jobs><job><title>A</title>", "ends before its root element closes"],
  ["<html><p>Sign in</p></html>", "no schema.org JobPosting"],
  ["a,b\n1,2", "no CSV header row"],
  [Buffer.from("title,description", "utf16le"), "CSV UTF-8"],
])("names the cause when %j is unreadable", async (text, expected) => {
  await expect(readText(text)).rejects.toThrow(expected)
})

test("keeps paragraphs and lists, and drops scripts", async () => {
  const html =
    '<h2>Duties</h2><ul><li><p>Grill</p></li><li>Fry</li></ul><script>alert(1)</script><p>Call<br>us</p><img src="x">'
  expect((await readFields({ description: html })).description).toMatch(
    /^Duties\n\n• Grill\n+• Fry\n\nCall\nus$/,
  )
})

test.each(["javascript:alert(1)", "ftp://jobs.example/1", "https://user:secret@jobs.example"])(
  "drops the link %s",
  async (url) => {
    expect((await readFields({ url })).url).toBeNull()
  },
)

test.each([
  [{ "الراتب الشهري (جنيه)": "٨٬٠٠٠ - ٩٬٠٠٠" }],
  [{ salary_min: 8000, salary_max: "9.0E+03", currency: "egp", pay_period: "monthly" }],
  [
    {
      baseSalary: { currency: "EGP", value: { minValue: 8000, maxValue: 9000, unitText: "MONTH" } },
    },
  ],
  [{ description: "Our sales passed 5 million EGP. Salary: 8-9k EGP" }],
])("reads the pay in %j", async (fields) => {
  expect((await readFields(fields)).pay).toEqual({
    min: 8000,
    max: 9000,
    currency: "EGP",
    period: "month",
  })
})

test("reads «العنوان» as the address when another column is the title", async () => {
  expect(await readText("الوظيفة,العنوان,التفاصيل\nطباخ,طنطا,طبخ")).toMatchObject([
    { title: "طباخ", location: "طنطا" },
  ])
})

test("reads every date month first when one of them has to be", async () => {
  const [first] = await readText("title,description,date\nA,a,12/05/2026\nB,b,12/25/2026")
  expect(first.postedText).toBe("05/12/2026")
})

test("quoted CSV cells keep any text in their own row", async () => {
  const cell = fc.string({ unit: fc.constantFrom("a", "ب", '"', ",", ";", "\n", " ") })
  await fc.assert(
    fc.asyncProperty(fc.array(cell), async (cells) => {
      const rows = cells.map((text, index) => `T${index},"x${text.replaceAll('"', '""')}"`)
      expect(await readTitles(["title,description", ...rows].join("\n"))).toEqual(
        cells.map((_, index) => `T${index}`),
      )
    }),
    { seed: 1, numRuns: 300 },
  )
})

test("any JSON value in any field gives a result or a SourceError", async () => {
  const name = fc.constantFrom(
    "title",
    "description",
    "location",
    "salary",
    "url",
    "skills",
    "items",
    "version",
    "@type",
  )
  await fc.assert(
    fc.asyncProperty(fc.dictionary(name, fc.jsonValue()), async (fields) => {
      await readText(JSON.stringify(fields)).catch((error) =>
        expect(error).toBeInstanceOf(SourceError),
      )
    }),
    { seed: 1, numRuns: 300 },
  )
})
