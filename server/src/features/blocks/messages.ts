export const messages = {
  cannotBlockSelf: { en: "You can't block yourself", ar: "مينفعش تحظر نفسك" },
}
