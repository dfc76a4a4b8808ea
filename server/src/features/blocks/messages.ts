export const messages = {
  cannotBlockSelf: { en: "You can't block yourself", ar: "مينفعش تعمل حظر لنفسك" },
}
