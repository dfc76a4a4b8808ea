import type { TextRange } from "./normalizeText.ts"
import {
  CONTACT_REQUEST,
  DOT,
  findRanges,
  LINK_PATH,
  NOT_FRAMEWORK,
  toAlternation,
  TOP_LEVEL_DOMAIN,
  toWordPattern,
} from "./patterns.ts"

const CONTEXT_LENGTH = 48

const LABEL = String.raw`[a-z\d][a-z\d-]{0,40}`
const SUFFIX = toAlternation(
  `${TOP_LEVEL_DOMAIN} dev app site xyz bio art studio tech store design`,
)
// Any other suffix needs "www." or a scheme, because it may be a word after a full stop.
const SITE = new RegExp(
  String.raw`(?<![\w@./-])(?:(?:https?://|www\.)(?:${LABEL}\.){1,4}[a-z]{2,12}|${NOT_FRAMEWORK}(?:${LABEL}${DOT}){1,4}${SUFFIX})(?![\w@])(?:/(?:${LINK_PATH})?)?`,
  "g",
)

const compileHosts = (prefix: string, hosts: string) =>
  new RegExp(String.raw`${prefix}${toAlternation(hosts).replaceAll(".", "\\.")}(?![\w-])`)

/** Services that give each person a page under a subdomain. */
const PERSONAL_HOST = compileHosts(
  String.raw`(?<!www)\.`,
  `github.io wixsite.com myportfolio.com carrd.co carbonmade.com crevado.com journoportfolio.com
  my.canva.site mystrikingly.com weebly.com mypixieset.com business.site bio.site taplink.ws`,
)

/** Tools, shops and file hosts that people name as their own work's platform. */
const SHARED_SERVICE = compileHosts(
  String.raw`^(?:https?://)?(?:[\w-]+\.)*`,
  `google.com dropbox.com wetransfer.com we.tl mediafire.com figma.com canva.com adobe.com
  youtube.com youtu.be vimeo.com github.com gitlab.com make.com monday.com bubble.io frame.io
  booking.com noon.com amazon.com amazon.eg jumia.com facebook.com instagram.com`,
)

const OWN_SITE = toWordPattern(String.raw`
  موقع(?:ي|نا) (?:موقع|سايت|ويب\s?سايت)\s(?:بتاع(?:ي|نا)|الشخصي) شغل(?:ي|نا) اعمال(?:ي|نا) بورت[و]?فوليو
  سابقه\s(?:ال)?اعمال صفحت(?:ي|نا) مدونتي
  (?:my|our)\s(?:\w+\s)?(?:(?:web)?site|page|blog|work) portfolio
  (?:web)?site\sbe?ta3(?:[iy]|na) maw[2kq]e?3[iy] (?:sh|4)o(?:8|gh)l[iy]`)
const OWN_DETAILS = toWordPattern(String.raw`
  بياناتي رقمي ارقام(?:ي|نا) ايميلي my\s(?:details|contacts?|number|phone|e-?mail)`)
const OWNERSHIP_CUE = new RegExp(`${OWN_SITE}|${OWN_DETAILS}|${CONTACT_REQUEST}`)
const COMPARISON_BEFORE = new RegExp(
  String.raw`${toWordPattern(String.raw`زي شبه مثل like similar\sto zay+ shabah`)}(?:\s\S+)?\s$`,
)

// "It is done.Me and Ali will review" is two sentences, but "visit nour.me for more" is not.
const WORD_PAIR = /^[a-z]+\.(?:me|info|app|site|art|studio|tech|store|design) [a-z]/
const LINK_INTRODUCTION = /(?:\b(?:(?:web)?site|portfolio|check|visit|see)(?: is)?|[^a-z]) $/

/** A site is a contact if its host or the words around it say that it is the sender's own. */
const isPersonalSite = (text: string, { start, end }: TextRange) => {
  const site = text.slice(start, end)
  if (PERSONAL_HOST.test(site)) return true
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start)
  if (WORD_PAIR.test(text.slice(start)) && !LINK_INTRODUCTION.test(before)) return false
  if (SHARED_SERVICE.test(site) || COMPARISON_BEFORE.test(before)) return false
  return (
    /\/contact|\.me$/.test(site) ||
    OWNERSHIP_CUE.test(before + text.slice(start, end + CONTEXT_LENGTH))
  )
}

export const findPersonalSites = (text: string) =>
  findRanges(text, SITE).filter((site) => isPersonalSite(text, site))
