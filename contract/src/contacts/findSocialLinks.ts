import { DOT, findRanges, LINK_PATH, SLASH, toAlternation } from "./patterns.ts"

/** Sites on which a link leads to a person who can be messaged, and shorteners that can hide one. */
const SOCIAL_HOST = toAlternation(`
  wa.me wa.link whatsapp.com t.me telegram.me telegram.dog signal.me viber.com line.me imo.im
  facebook.com fb.com fb.me fb.watch m.me messenger.com instagram.com instagr.am insta.com ig.me
  threads.net threads.com linkedin.com lnkd.in tiktok.com twitter.com x.com bsky.app snapchat.com
  discord.gg discord.com skype.com behance.net be.net dribbble.com linktr.ee bio.link beacons.ai
  about.me calendly.com zoom.us meet.google.com teams.live.com bit.ly tinyurl.com cutt.ly shorturl.at`).replaceAll(
  ".",
  String.raw`(?:${DOT}|\s\.|\.\s)`,
)

/** Sites whose other pages, such as a video or a repository, are references. */
const PROFILE_HOST = toAlternation(String.raw`
  youtube${DOT}com(?=/(?:@|c/|channel/|user/))
  (?:mostaql|khamsat|upwork|freelancer|reddit)${DOT}com(?=/(?:u|user|freelancers)/)
  (?:github|fiverr|artstation|pinterest|soundcloud)${DOT}com(?=/[\w-]+/?(?![\w/-]))`)

const SOCIAL_LINK = new RegExp(
  String.raw`(?:https?://|(?<![a-z\d]))(?:[a-z\d-]{1,12}\.)?(?:${SOCIAL_HOST}|${PROFILE_HOST})${SLASH}\s?${LINK_PATH}` +
    String.raw`|\b(?:(?:tg|whatsapp|viber)://|(?:skype|live):(?=[a-z.]))${LINK_PATH}`,
  "g",
)

export const findSocialLinks = (text: string) => findRanges(text, SOCIAL_LINK)
