import { DESIGN, FAULT, INSTALL, MADE_TO_ORDER, REQUEST, type Situation } from "./situation.ts"

const AIR_CONDITIONER = `ac, air conditioner, air conditioning, aircon, split unit, acs, a c, تكييف,
    مكيف, سبليت, تكيف, فريون, كمبروسر`
const FURNITURE = `wardrobe, closet, bed, table, chair, desk, shelves, shelf, bookcase, bookshelf,
    drawer, cupboard, tv unit, furniture, door, دولاب, دواليب, سرير, ترابيزه, سفره, كرسي, كراسي,
    مكتبه, رفوف, ارفف, درج, ادراج, ضلفه, دريسنج, نيش, اوضه نوم, موبيليا, باب, خشب`
const CLEAN = `clean, wash, dirty, filthy, dust, stain, ينضف, ينظف, تنضيف, تنظيف, نضافه, يغسل, غسيل,
    تراب, بقع, متوسخ, يمسح`
const HOME = `flat, apartment, house, home, villa, room, bedroom, office, شقه, بيت, فيلا, اوضه,
    صاله, ريسبشن, شاليه`
const CAR = `car, عربيه, سياره`

export const HOME_SITUATIONS: Situation[] = [
  [
    "leak-repair",
    `tap, faucet, sink, toilet, flush, pipe, shower, bathroom, water, ceiling, plumbing, basin,
    bidet, cistern, valve, tank, hose, حنفيه, خلاط, حوض, سيفون, ماسوره, مواسير, حمام, شطاف, محبس,
    ميه, مايه, مياه, سقف, سباكه, قاعده, كومبنيشن, بانيو, خزان, وصله, خرطوم`,
    `${FAULT}, leak, drip, burst, flood, damp, wet, coming through, keeps running, puddle, mould,
    mold, stain, downstairs, neighbour, trickle, pressure, ينقط, يسرب, تسريب, يخر, ينشع, نشع, رشح,
    رطوبه, غرق, غرقان, ضربت, جيران, مبلول, بلل, يقطر, ينزل, مبقع, الجار, تحتي, يرشح, اتفجرت, ضعيف`,
  ],
  [
    "drain-unblocking",
    `drain, sink, toilet, shower, bathtub, sewage, بلاعه, صرف, حوض, بانيو, مجاري, حمام, قاعده,
    تواليت`,
    `block, clog, unblock, overflow, smell, back up, wont drain, slow, not draining, going down,
    standing water, مسدود, اتسد, انسداد, سدد, يسلك, طافح, يطفح, ريحه, مكتوم, مش ينزل, يصرف, يرجع,
    يتحوش`,
  ],
  [
    "water-heater-repair",
    `heater, boiler, hot water, سخان`,
    `${FAULT}, ${INSTALL}, no, cold, leak, يسخن, ينقط, يولع, مفيش, ساقعه`,
  ],
  [
    "water-filter-fitting",
    `water filter, water pump, water pressure, فلتر, ماتور, موتور, ضغط الميه`,
    `${FAULT}, ${INSTALL}, low, weak, ضعيف, شمع, ميه`,
  ],
  [
    "electrical-repair",
    `socket, outlet, light, power, electricity, fuse, breaker, wire, plug, wiring, bulb, doorbell,
    meter, light switch, switches, نور, كهربا, كهرباء, فيشه, فيش, بريزه, برايز, سلك, سلوك, لمبه,
    لمض, عداد, لوحه الكهربا, مفتاح النور, جرس, السكينه`,
    `${FAULT}, trip, flicker, spark, burn, shock, cut, goes out, blow, blew, buzz, dark, went out,
    smoke, يقطع, قاطع, يرعش, شرار, شياط, يكهرب, اتحرق, يتحرق, قفله, ماس, حريق, دخان, ضلمه, يطفي,
    يفرقع, فرقع, ضرب, يسيح`,
  ],
  [
    "light-fitting",
    `chandelier, spotlight, ceiling fan, lamp, led strip, fan, pendant, lights, نجفه, نجف, سبوت,
    ليد, ابليك, مروحه, كشاف, مراوح, اباليك, لمبات, ثريا`,
    `${INSTALL}, ${REQUEST}`,
  ],
  [
    "ac-repair",
    AIR_CONDITIONER,
    `${FAULT}, hot, warm, cool, cold, drip, leak, water, gas, smell, clean, rattle, ice, يسقع, يبرد,
    سخن, ينقط, ميه, فريون, ريحه, ينضف, تنضيف, غسيل, يطلع, هوا, حر, تلج, ينزل, شحن, الصيف`,
  ],
  ["ac-installation", AIR_CONDITIONER, `${INSTALL}, bought, move, اشتريت, ينقل, يفك`],
  [
    "appliance-repair",
    `fridge, refrigerator, freezer, washing machine, washer, dishwasher, oven, cooker, stove,
    microwave, تلاجه, ثلاجه, فريزر, غساله, بوتاجاز, ميكروويف, شفاط`,
    `${FAULT}, cool, spin, heat, leak, يسقع, يبرد, يجمد, يعصر, يلف, يولع, يسخن, يسرب`,
  ],
  [
    "tv-repair",
    `tv, television, تلفزيون, تليفزيون, شاشه`,
    `${FAULT}, no picture, no sound, lines, black, مفيش صوره, خطوط, سودا`,
  ],
  [
    "phone-repair",
    `phone, iphone, tablet, ipad, samsung, xiaomi, oppo, موبايل, تليفون, ايفون, تابلت, سامسونج,
    شاومي, اوبو`,
    `${FAULT}, battery, charge, screen, drop, بطاريه, يشحن, وقع, شاشه`,
  ],
  [
    "technical-support-specialist",
    `laptop, computer, pc, printer, windows, لاب, لابتوب, كمبيوتر, برنتر, طابعه, ويندوز`,
    `${FAULT}, slow, virus, boot, بطيء, تقيل, يهنج, فيروس, يفتح`,
  ],
  [
    "network-installation",
    `wifi, router, internet, واي فاي, راوتر, النت, شبكه`,
    `${FAULT}, ${INSTALL}, weak, reach, signal, drop, ضعيف, يوصل, واصل, يقطع`,
  ],
  [
    "data-recovery",
    `hard drive, hard disk, files, memory card, هارد, فلاشه, ملفات, ميموري`,
    `recover, delete, lost, wipe, يرجع, يسترجع, اتمسح, اتمسحت, ضاعت`,
  ],
  [
    "satellite-installation",
    `satellite, receiver, channels, دش, ريسيفر, رسيفر, قنوات`,
    `${FAULT}, ${INSTALL}, signal, اشاره, يظبط, يقطع, مش جايب, مفيش`,
  ],
  [
    "cctv-installation",
    `camera, cctv, intercom, كاميرا, كاميرات, انتركم`,
    `${INSTALL}, security, theft, watch, مراقبه, يراقب, سرقه, يتسرق`,
  ],
  [
    "lock-repair",
    `lock, key, كالون, مفتاح, قفل, طبله`,
    `${FAULT}, change, lost, out, inside, يغير, ضاع, جوه, نسيت, اتقفل`,
  ],
  [
    "furniture-repair",
    FURNITURE,
    `${FAULT}, wobbly, wobble, creak, squeak, hinge, loose, fell, polish, varnish, restore, واقع,
    وقع, مخلوع, اتخلع, يزيق, مفصلات, ملخلخ, يتهز, يقفل, يحك, استر, يلمع`,
  ],
  [
    "custom-furniture",
    FURNITURE,
    `${MADE_TO_ORDER}, wood, wooden, oak, bunk, built in, new, زان, دورين, جديد`,
  ],
  [
    "furniture-assembly",
    `${FURNITURE}, ikea, ايكيا`,
    `assemble, put together, dismantle, يجمع, يركب, يفك`,
  ],
  [
    "kitchen-cabinets",
    `kitchen, cabinet, مطبخ`,
    `${MADE_TO_ORDER}, cupboard, wood, خشب, دواليب, ضلف`,
  ],
  [
    "upholstery",
    `sofa, couch, armchair, mattress, كنبه, كنب, انتريه, ركنه, مرتبه`,
    `reupholster, fabric, torn, worn, sag, ينجد, قماش, متقطع, هابط, سفنج, يجدد`,
  ],
  ["curtain-making", `curtain, blinds, ستاره, ستاير`, `${MADE_TO_ORDER}, ${INSTALL}, ${REQUEST}`],
  [
    "wall-painting",
    `${HOME}, wall, ceiling, حيطه, حيطان, حوائط, سقف`,
    `paint, repaint, coat, peel, scribble, colour the walls, white, crack, faded, يدهن, دهان, بويه,
    نقاشه, يقشر, مقشر, يبيض, يغير لون, شخبطه, يشخبط, شروخ, معجون, وش, لون, باهت, يتلون`,
  ],
  [
    "tiling",
    `tile, ceramic, porcelain, سيراميك, بلاط, بورسلين`,
    `${FAULT}, ${INSTALL}, lay, loose, مطبل, طالع`,
  ],
  [
    "aluminium-windows",
    `window, balcony, شباك, شبابيك, بلكونه`,
    `${FAULT}, ${INSTALL}, glass, enclose, mosquito, يقفل, تقفيل, ازاز, سلك`,
  ],
  [
    "metalwork",
    `gate, railing, iron, بوابه, حديد, درابزين, تنده`,
    `${FAULT}, ${MADE_TO_ORDER}, weld, يلحم, حمايه`,
  ],
  [
    "waterproofing",
    `roof, rain, سطح, سطوح, روف, مطر, مطره`,
    `leak, insulate, seal, يعزل, عزل, يسرب, ينشع, ميه`,
  ],
  [
    "flat-finishing",
    `${HOME}, bathroom, حمام`,
    `renovate, renovation, refurbish, finishing, unfinished, shell, يشطب, تشطيب, طوب, علي المحاره,
    يوضب, توضيب`,
  ],
  [
    "room-design",
    `${HOME}, space, interior, studio, living room, kitchen, balcony, nursery, kids room, sqm,
    مساحه, من جوه, ريسيبشن, بلكونه, متر`,
    `furnish, decorate, decor, style, colour, color, cramped, makeover, bigger, ideas, arrange,
    cosy, cozy, empty, furniture, moodboard, redo, transform, design, redesign, designer, layout,
    dark, cluttered, refresh, يفرش, فرش, ديكور, الوان, ضيق, يستغل, توزيع, مودرن, افكار, اوسع, يرتب,
    عفش, فاضي, استايل, يتخيل, يغير شكل, يصمم, تصميم, مصمم, مهندس ديكور, مهندسه ديكور, محتار,
    يجدد شكل`,
  ],
  [
    "architectural-design",
    `land, plot, building, extra floor, house, villa, floor, ارض, قيراط, عماره, مبني, دورين, ادوار,
    بيت, فيلا, دور, واجهه, واجهه عماره, واجهه بيت`,
    `drawing, build, permit, blueprint, floor plan, facade, يبني, بنا, رسم, رسومات, يرسم, رخصه,
    ترخيص, تقسيم, واجهه, يقسم, مخطط, هندسي, كروكي, عماره`,
  ],
  [
    "3d-rendering",
    `3d, render, visualise, ثري دي, 3 دي`,
    `${HOME}, compound, building, كمبوند, عماره, قبل التنفيذ`,
  ],
  ["home-cleaning", HOME, `${CLEAN}, deep clean, mess, متبهدل, تنفيض, يروق, ترويق`],
  [
    "carpet-cleaning",
    `carpet, rug, sofa, couch, mattress, سجاد, سجاجيد, موكيت, كنب, انتريه, مراتب`,
    CLEAN,
  ],
  [
    "pest-control",
    `cockroach, roach, ants, bedbug, bed bug, mice, rat, termite, insect, صراصير, نمل, بق, فيران,
    فار, حشرات, ناموس, ابراص`,
    `${REQUEST}, ${HOME}, kitchen, everywhere, rid, spray, help, infest, bite, found, problem, مطبخ,
    مليان, يرش, رش, يخلص, الحقوني, لقيت, يقرص, كتير`,
  ],
  [
    "landscaping",
    `garden, lawn, plants, tree, جنينه, حديقه, نجيله, زرع, شجر`,
    `${DESIGN}, trim, die, overgrown, dying, dry, yellow, water, mow, gardener, plant, يقص, يزرع,
    يموت, ناشف, يسقي, مصفر, يهتم, ينسق`,
  ],
  [
    "furniture-moving",
    `${HOME}, furniture, stuff, boxes, عفش, اثاث, يعزل, هنعزل, نعزل`,
    `move, relocate, truck, movers, ينقل, نقل, يعزل, عزال, ونش, شقه جديده, اول الشهر, عربيه, عمال`,
  ],
  [
    "car-repair",
    `${CAR}, engine, brake, gearbox, فرامل, فتيس, عفشه, دبرياج`,
    `${FAULT}, overheat, start, smoke, يدور, يسخن, يدخن, يقطع, زيت`,
  ],
  [
    "car-bodywork",
    `${CAR}, bumper, اكصدام, رفرف`,
    `dent, scratch, accident, hit, خبطه, اتخبطت, مخبوط, حادثه, خربوش, خدوش`,
  ],
  ["car-detailing", CAR, `${CLEAN}, polish, يلمع`],
  ["airport-transfer", `airport, مطار`, `${REQUEST}, ride, pick, drop, يوصل, توصيله, يجيب`],
  [
    "private-rides",
    `drive, ride, pick up, يوصل, يودي, توصيله`,
    `school, kid, daily, every day, mother, مدرسه, ولاد, عيال, ابن, بنتي, كل يوم, جامعه`,
  ],
  ["ac-repair", `هوا, حصان`, `ساقع, بارد, سخن, يسقع, يبرد`],
  [
    "electrical-wiring",
    `wiring, rewire, outlet, socket, power, سلوك, اسلاك, برايز, نقط كهربا, بريزه, كهربا, فيشه`,
    `whole, new, old, add, extra, extend, run, يزود, يجدد, يغير, يمد, قديم, يوصل, يحط`,
  ],
  [
    "bathroom-fitting",
    `toilet, bathtub, shower, basin, mixer, بانيو, قاعده, حوض, خلاط, كابينه, شاور`,
    `${INSTALL}`,
  ],
  [
    "gypsum-board",
    `ceiling, partition, سقف, قاطوع`,
    `false, drop, suspended, hidden light, معلق, ساقط, بيت نور, جبس`,
  ],
  [
    "architectural-design",
    `land, plot, ارض, قيراط`,
    `plan, design, villa, house, يصمم, تصميم, بيت, فيلا`,
  ],
  [
    "flooring",
    `floor, parquet, marble, ارضيه, باركيه, رخام`,
    `polish, sand, scratch, lay, يجلي, يلمع, يقشط, يركب`,
  ],
  ["laundry", `clothes, shirts, هدوم, قمصان`, `iron, wash, يكوي, مكوه, يغسل`],
  ["tyre-service", `tyre, tire, فرده, كاوتش, عجله`, `flat, puncture, burst, نايم, مخروم, فرقعت`],
  ["leak-repair", `الدش, دش`, `يسرب, ينقط, ميه, خلاط, خرطوم`],
]
