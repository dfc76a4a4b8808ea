export const messages = {
  unknownSkill: { en: "Choose skills from the list", ar: "اختار المهارات من القايمة" },
}
