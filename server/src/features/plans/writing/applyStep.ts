import { toLatinDigits, type LocalizedText } from "@sekka/contract"
import { writeApplicationDraft } from "./applicationDraft.ts"
import type { PlanBrief, StepContent } from "./planBrief.ts"
import { isolateText } from "./sentences.ts"

const EMAIL_ADDRESS = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/
const MOBILE_NUMBER = /(?<!\d)01[0125](?:[ -]?\d){8}(?!\d)/
const SENDING_CUE = /send|apply|cv|resume|ابعت|[إا]رسال|[أاتي]رسل|تقديم/i

const describeHowToApply = ({ job, isGig, advice }: PlanBrief): LocalizedText => {
  if (job.source === "app") {
    return {
      en: "Apply here in Sekka with your price, this note and your best samples.",
      ar: "قدّم من هنا في سِكّة بسعرك والرسالة دي وأحسن شغلك.",
    }
  }

  const lines = toLatinDigits(job.description).split("\n")
  // On a job board, an address outside the instructions is usually for privacy questions.
  const instructions = lines
    .filter((line) => !job.original_url || SENDING_CUE.test(line))
    .join("\n")
  const hasSamples = isGig || advice.evidence === "portfolio"
  const attachment = hasSamples
    ? { en: "your samples", ar: "لينك شغلك" }
    : { en: "your CV", ar: "الـCV" }

  const [emailAddress] = EMAIL_ADDRESS.exec(instructions) ?? []
  if (emailAddress) {
    return {
      en: `E-mail it to ${emailAddress} with ${attachment.en}, and put the job title in the subject.`,
      ar: `ابعتها على ${isolateText(emailAddress)} ومعاها ${attachment.ar}، واكتب اسم الوظيفة في العنوان.`,
    }
  }
  const [mobileNumber] = MOBILE_NUMBER.exec(instructions) ?? []
  if (mobileNumber) {
    return {
      en: `Send it to ${mobileNumber} in working hours, as one message, or say it on the phone.`,
      ar: `ابعتها على ${isolateText(mobileNumber)} في مواعيد الشغل في رسالة واحدة، أو قولها في مكالمة.`,
    }
  }
  return job.original_url
    ? {
        en: `Open the original ad, add ${attachment.en} and paste this as your message.`,
        ar: `افتح الإعلان الأصلي، ضيف ${attachment.ar} والزق الرسالة دي.`,
      }
    : {
        en: `Send it with ${attachment.en} to whoever posted the ad.`,
        ar: `ابعتها ومعاها ${attachment.ar} للي نزّل الإعلان.`,
      }
}

export const writeApplyStep = (brief: PlanBrief): StepContent => ({
  kind: "apply",
  text: { en: "Send your note and apply", ar: "ابعت رسالتك وقدّم" },
  detail: describeHowToApply(brief),
  draft: writeApplicationDraft(brief),
})
