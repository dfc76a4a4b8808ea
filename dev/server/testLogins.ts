import type { GovernorateId, Language, Role } from "@sekka/contract"

export interface SampleAccount {
  identifier: string
  name: string
  city: GovernorateId
  lang: Language
  roleFlags: Role[]
  phoneE164?: string
  socials?: string[]
  digestOn?: boolean
  checkinsConsent?: boolean
}

export const TEST_LOGINS = {
  seeker: {
    description: "Accounting graduate in Mansoura",
    identifier: "omar@sekka.example",
    name: "Omar Hassan",
    city: "dakahlia",
    lang: "en",
    roleFlags: ["seeker"],
    digestOn: true,
    checkinsConsent: true,
  },
  freelancer: {
    description: "Brand designer in Alexandria",
    identifier: "mona@sekka.example",
    name: "منى عادل",
    city: "alexandria",
    lang: "ar",
    roleFlags: ["seeker"],
    phoneE164: "+201000000002",
    socials: ["https://social.example/mona.designs"],
    digestOn: true,
    checkinsConsent: true,
  },
  hirer: {
    description: "Café owner in Alexandria",
    identifier: "hany@sekka.example",
    name: "Hany Fawzy",
    city: "alexandria",
    lang: "en",
    roleFlags: ["hirer"],
    phoneE164: "+201000000003",
  },
  moderator: {
    description: "Moderator",
    identifier: "salma@sekka.example",
    name: "Salma Youssef",
    city: "cairo",
    lang: "en",
    roleFlags: ["seeker", "moderator"],
  },
} satisfies Record<string, SampleAccount & { description: string }>

export type TestLoginName = keyof typeof TEST_LOGINS
