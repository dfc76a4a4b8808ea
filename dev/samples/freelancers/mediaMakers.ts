import {
  drawAudioTrack,
  drawCoupleAtSunset,
  drawDish,
  drawFlowerArch,
  drawProductShot,
  drawPyramids,
  drawReels,
  drawVideoTimeline,
  PALETTES,
} from "../pictures/index.ts"
import type { SampleFreelancer } from "./sampleFreelancer.ts"

const { charcoal, clay, forest, lilac, mustard, night, olive, rose, sea, teal, tomato } = PALETTES

export const MEDIA_MAKERS: SampleFreelancer[] = [
  {
    identifier: "mariam.elshazly@sekka.example",
    name: "مريم الشاذلي",
    city: "alexandria",
    headline: "مصورة أكل ومنتجات",
    bio: "باجي المطعم بالإضاءة والخلفيات، وبنصوّر المنيو كله في يوم واحد. الصور بتتسلم بمقاسات تطبيقات التوصيل.",
    skills: ["photographer", "food-photography", "product-photography", "lightroom"],
    rate: [2000, "job"],
    services: [
      ["تصوير أكل، 15 طبق", 2000, 3],
      ["تصوير منتجات، 10 صور", 1400, 3],
    ],
    work: [
      ["تصوير أكل لمطعم سمك", drawDish(teal, "fish")],
      ["تصوير منيو كافيه", drawDish(clay, "latte")],
      ["تصوير أكل لمحل بيتزا", drawDish(charcoal, "pizza")],
      ["تصوير منتجات عناية", drawProductShot(olive, "bottle")],
    ],
    reviews: { count: 12, average: 4.8 },
  },
  {
    identifier: "tarek.hegazy@sekka.example",
    name: "Tarek Hegazy",
    city: "cairo",
    headline: "Product photographer",
    bio: "Send your products to my studio in Nasr City and get store-ready photos back in three days.",
    skills: ["photographer", "product-photography", "food-photography", "photo-retouching"],
    rate: [1800, "job"],
    services: [
      ["Product photography, 20 photos", 1800, 3],
      ["Food photography, half a day", 2600, 4],
    ],
    work: [
      ["Product photography for a perfume", drawProductShot(rose, "bottle")],
      ["Product photography for a watch", drawProductShot(charcoal, "watch")],
      ["Food photography: koshari", drawDish(tomato, "koshari")],
      ["Food photography: kunafa", drawDish(forest, "kunafa")],
    ],
    reviews: { count: 6, average: 4.7 },
  },
  {
    identifier: "ahmed.elgamal@sekka.example",
    name: "أحمد الجمل",
    city: "dakahlia",
    headline: "مصور أفراح وخطوبات",
    bio: "بصوّر اليوم زي ما حصل، من غير وقفات متكلفة. بغطي المنصورة والدلتا كلها.",
    skills: ["photographer", "wedding-photography", "event-photography"],
    rate: [4500, "job"],
    services: [
      ["تصوير فرح، يوم كامل", 6000, 14],
      ["فوتوسيشن خطوبة", 2200, 7],
    ],
    work: [
      ["تصوير فرح في راس البر", drawCoupleAtSunset()],
      ["تصوير فرح بالليل", drawFlowerArch(night, "couple")],
      ["كتب كتاب في جنينة", drawFlowerArch(teal, "couple")],
    ],
    reviews: { count: 9, average: 4.9 },
  },
  {
    identifier: "ziad.ashraf@sekka.example",
    name: "Ziad Ashraf",
    city: "cairo",
    headline: "Video editor",
    bio: "Reels and YouTube episodes with tight cuts, clean sound and Arabic captions. Phone footage is welcome.",
    skills: ["video-editor", "reels-editing", "youtube-editing", "premiere-pro"],
    rate: [350, "job"],
    services: [
      ["Reels editing, one minute", 350, 1],
      ["YouTube editing, one episode", 1200, 3],
    ],
    work: [
      ["Reels for a coffee shop", drawReels(mustard, "cup", ["Grind", "Pour", "Enjoy"])],
      [
        "YouTube editing for a travel show",
        drawVideoTimeline(sea, "sailboat", "Three days on the Nile"),
      ],
      ["Reels for a gym", drawReels(night, "dumbbell", ["Day 1", "Day 30", "Day 90"])],
    ],
    reviews: { count: 10, average: 4.6 },
  },
  {
    identifier: "mina.gerges@sekka.example",
    name: "مينا جرجس",
    city: "asyut",
    headline: "مصمم موشن جرافيك",
    bio: "بشرح فكرتك في دقيقة: سكريبت ورسم وتحريك، وبتوافق على كل مرحلة قبل اللي بعدها.",
    skills: ["motion-designer", "explainer-video", "logo-animation", "reels-editing"],
    rate: [2500, "job"],
    services: [
      ["فيديو موشن جرافيك، دقيقة", 2500, 7],
      ["تحريك لوجو", 600, 2],
      ["مونتاج ريلز", 250, 1],
    ],
    work: [
      ["خلفية فيديو سياحي", drawPyramids()],
      ["تحريك لوجو", drawVideoTimeline(lilac, "lotus", "لوتس.. راحتك تهمنا")],
      ["ريلز عروض رمضان", drawReels(teal, "lantern", ["رمضان", "عروض", "اطلب"])],
    ],
    reviews: { count: 4, average: 4.8 },
  },
  {
    identifier: "heba.salah@sekka.example",
    name: "هبة صلاح",
    city: "giza",
    headline: "معلقة صوتية",
    bio: "بسجّل بالعامية والفصحى من استوديو في البيت. أول جملتين من النص عينة ببلاش.",
    skills: ["voice-actor", "voice-over", "dubbing", "audio-editing"],
    rate: [600, "job"],
    services: [
      ["فويس أوفر لإعلان", 600, 1],
      ["تعليق صوتي لكتاب، ساعة", 1500, 5],
    ],
    work: [
      ["فويس أوفر لإعلان راديو", drawAudioTrack(night, "microphone", "إعلان راديو")],
      ["تعليق صوتي لكتاب أطفال", drawAudioTrack(mustard, "book", "حواديت قبل النوم")],
      ["مقدمة بودكاست", drawAudioTrack(rose, "cup", "قعدة قهوة")],
    ],
    reviews: { count: 7, average: 5 },
  },
]
