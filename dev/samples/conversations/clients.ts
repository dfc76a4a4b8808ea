import type { GovernorateId } from "@sekka/contract"

export const SAMPLE_CLIENTS: [login: string, name: string, city: GovernorateId][] = [
  ["dalia.samy", "داليا سامي", "alexandria"],
  ["tamer.helal", "Tamer Helal", "cairo"],
  ["essam.barakat", "عصام بركات", "dakahlia"],
  ["nadine.rizk", "Nadine Rizk", "giza"],
  ["ghada.selim", "غادة سليم", "cairo"],
  ["magdy.wasef", "مجدي واصف", "minya"],
  ["hadeer.younis", "Hadeer Younis", "alexandria"],
  ["wael.elsherbiny", "وائل الشربيني", "gharbia"],
  ["eman.tawfik", "إيمان توفيق", "sharqia"],
  ["bassem.riad", "Bassem Riad", "cairo"],
  ["fatma.elzayat", "فاطمة الزيات", "giza"],
  ["hatem.soliman", "حاتم سليمان", "ismailia"],
  ["marwa.gaber", "Marwa Gaber", "red-sea"],
  ["sameh.abouzeid", "سامح أبو زيد", "asyut"],
  ["rehab.mansy", "رحاب منسي", "port-said"],
  ["peter.anis", "Peter Anis", "cairo"],
  ["doaa.elkady", "دعاء القاضي", "beheira"],
]
