export const messages = {
  linkUnreadable: {
    en: "I couldn't read that page. Copy the ad's text and paste it here instead.",
    ar: "معرفتش أقرا الصفحة دي. انسخ كلام الإعلان نفسه والزقه هنا.",
  },
  noJobFound: {
    en: "I couldn't find a job in that text. Paste the whole ad, with the role it asks for.",
    ar: "ما لقيتش وظيفة في الكلام ده. الزق الإعلان كامل، وفيه الوظيفة المطلوبة.",
  },
}
