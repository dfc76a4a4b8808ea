import { z } from "zod"
import type { LocalizedText } from "../core/index.ts"

export const GOVERNORATE_NAMES = {
  cairo: { en: "Cairo", ar: "القاهرة" },
  giza: { en: "Giza", ar: "الجيزة" },
  alexandria: { en: "Alexandria", ar: "إسكندرية" },
  qalyubia: { en: "Qalyubia", ar: "القليوبية" },
  dakahlia: { en: "Dakahlia", ar: "الدقهلية" },
  sharqia: { en: "Sharqia", ar: "الشرقية" },
  gharbia: { en: "Gharbia", ar: "الغربية" },
  monufia: { en: "Monufia", ar: "المنوفية" },
  beheira: { en: "Beheira", ar: "البحيرة" },
  "kafr-el-sheikh": { en: "Kafr El Sheikh", ar: "كفر الشيخ" },
  damietta: { en: "Damietta", ar: "دمياط" },
  "port-said": { en: "Port Said", ar: "بورسعيد" },
  ismailia: { en: "Ismailia", ar: "الإسماعيلية" },
  suez: { en: "Suez", ar: "السويس" },
  "north-sinai": { en: "North Sinai", ar: "شمال سيناء" },
  "south-sinai": { en: "South Sinai", ar: "جنوب سيناء" },
  "red-sea": { en: "Red Sea", ar: "البحر الأحمر" },
  matrouh: { en: "Matrouh", ar: "مطروح" },
  "new-valley": { en: "New Valley", ar: "الوادي الجديد" },
  faiyum: { en: "Faiyum", ar: "الفيوم" },
  "beni-suef": { en: "Beni Suef", ar: "بني سويف" },
  minya: { en: "Minya", ar: "المنيا" },
  asyut: { en: "Asyut", ar: "أسيوط" },
  sohag: { en: "Sohag", ar: "سوهاج" },
  qena: { en: "Qena", ar: "قنا" },
  luxor: { en: "Luxor", ar: "الأقصر" },
  aswan: { en: "Aswan", ar: "أسوان" },
} as const satisfies Record<string, LocalizedText>

export type GovernorateId = keyof typeof GOVERNORATE_NAMES

export const GOVERNORATE_IDS = Object.keys(GOVERNORATE_NAMES) as GovernorateId[]

export const governorateIdSchema = z.enum(GOVERNORATE_IDS).meta({ id: "GovernorateId" })
