import { placeAt, repeatAround, repeatShape } from "./canvas.ts"

/** Marks about 100 units across, centered on the origin, in a main color and an accent. */
export const MOTIFS = {
  cup: (main) => `<circle r="48" fill="none" stroke="${main}" stroke-width="5"/>
    <path d="M-26-12h44v14a22 22 0 0 1-44 0z" fill="${main}"/>
    <path d="M18-7h5a8 8 0 0 1 0 16h-7M-12-20q-4-5 0-10M2-20q-4-5 0-10" fill="none" stroke="${main}" stroke-width="4"/>`,
  sailboat: (main, accent) => `<path d="M-3-52V8h-40zM-46 15h92L30 32h-60z" fill="${main}"/>
    <path d="M4-32V8h30z" fill="${accent}"/>
    <path d="M-54 45q9-9 18 0t18 0 18 0 18 0 18 0 18 0" fill="none" stroke="${main}" stroke-width="5"/>`,
  arch: (
    main,
    accent,
  ) => `<path d="M-40 48V-8a40 40 0 0 1 80 0v56H20V-8a20 20 0 0 0-40 0v56z" fill="${main}"/>
    <circle cy="2" r="10" fill="${accent}"/>`,
  circles: (main, accent) =>
    `<circle cx="-20" r="36" fill="${accent}"/><circle cx="20" r="36" fill="${main}" opacity=".82"/>`,
  leaf: (main, accent) => `<path d="M0-52C44-26 42 26 0 42-42 26-44-26 0-52z" fill="${main}"/>
    <path d="M0-26v80M0 0l15-13M0 20L19 4M0 0l-15-13M0 20L-19 4" fill="none" stroke="${accent}" stroke-width="3.5"/>`,
  wheat: (main, accent) => `<path d="M0 54v-80" stroke="${main}" stroke-width="4"/>
    <path d="M0-56q14 16 0 32q-14-16 0-32z" fill="${accent}"/>
    ${repeatShape(3, (index) => placeAt(0, index * 22 - 6, `<path d="M0 0q28 0 28-26Q2-26 0 0q-28 0-28-26Q-2-26 0 0z" fill="${main}"/>`))}`,
  fish: (main, accent) => `<path d="M22 0l32-24v48zM-14-22l16-18 10 26z" fill="${accent}"/>
    <path d="M-54 0q44-56 88 0q-44 56-88 0z" fill="${main}"/><circle cx="-32" cy="-4" r="4" fill="${accent}"/>
    <path d="M-18-14q10 14 0 28M-4-12q9 12 0 24" fill="none" stroke="${accent}" stroke-width="3"/>`,
  lotus: (main, accent) =>
    [-72, 72, -36, 36, 0]
      .map((degrees) =>
        placeAt(
          0,
          38,
          `<path d="M0 0q-30-40 0-82q30 42 0 82z" fill="${Math.abs(degrees) === 36 ? accent : main}"/>`,
          1 - Math.abs(degrees) / 300,
          degrees,
        ),
      )
      .join(""),
  palm: (main, accent) => `<path d="M-7 54Q2 10-2-18h6Q12 14 6 54z" fill="${main}"/>
    ${repeatShape(7, (index) => placeAt(1, -16, `<path d="M0 0q-12-22 0-44q12 22 0 44z" fill="${main}"/>`, 1, index * 38 - 114))}
    <circle cx="-7" cy="-4" r="5" fill="${accent}"/><circle cx="11" cy="-3" r="5" fill="${accent}"/>`,
  lantern: (main, accent) => `<circle cy="-49" r="6" fill="none" stroke="${main}" stroke-width="3"/>
    <path d="M-22-20q2-18 22-24q20 6 22 24zM-30-17h60L19 36h-38zM-17 39h34l9 13h-52z" fill="${main}"/>
    <path d="M-9 28V2q0-8 9-13q9 5 9 13v26z" fill="${accent}"/>`,
  citrus: (main, accent) => `<circle r="46" fill="none" stroke="${main}" stroke-width="7"/>
    ${repeatAround(8, `<path d="M0-7l-11-28q11-5 22 0z" fill="${accent}"/>`)}`,
  bag: (
    main,
    accent,
  ) => `<path d="M-20-14v-14a20 20 0 0 1 40 0v14" fill="none" stroke="${main}" stroke-width="5"/>
    <path d="M-38-18h76l9 58q1 8-8 8h-78q-9 0-8-8z" fill="${main}"/>
    <path d="M-38-18h76l3 20Q0 26-41 2z" fill="#0003"/><rect x="-8" y="6" width="16" height="14" rx="3" fill="${accent}"/>`,
  microphone: (
    main,
    accent,
  ) => `<rect x="-18" y="-52" width="36" height="66" rx="18" fill="${accent}"/>
    <path d="M-31-6a31 31 0 0 0 62 0M0 26v22M-18 50h36M-8-32h16M-8-21h16" fill="none" stroke="${main}" stroke-width="5"/>`,
  dumbbell: (
    main,
    accent,
  ) => `<g transform="rotate(-25)"><path d="M-54 0H54" stroke="${main}" stroke-width="8"/>
    <path d="M-27-22v44M27-22v44" stroke="${accent}" stroke-width="14"/><path d="M-42-13v26M42-13v26" stroke="${main}" stroke-width="11"/></g>`,
  scales: (
    main,
    accent,
  ) => `<path d="M0-46v90M-22 47h44M-36-30h72M-36-30l-16 38M-36-30l16 38M36-30l-16 38M36-30l16 38" stroke="${main}" stroke-width="3.5"/>
    <path d="M-56 8h40a20 16 0 0 1-40 0zM16 8h40a20 16 0 0 1-40 0z" fill="${accent}"/>`,
  book: (main, accent) =>
    `<path d="M-3-24Q-24-40-52-32v62q28-8 49 8z" fill="${main}"/><path d="M3-24Q24-40 52-32v62q-28-8-49 8z" fill="${accent}"/>`,
  bottle: (
    main,
    accent,
  ) => `<rect x="-13" y="-54" width="26" height="22" rx="4" fill="${accent}"/><rect x="-7" y="-33" width="14" height="9" fill="#0005"/>
    <rect x="-34" y="-26" width="68" height="76" rx="14" fill="${main}"/><rect x="-18" y="-2" width="36" height="28" rx="2" fill="#FFFE"/>
    <path d="M-10 9h20M-6 16h12" stroke="${accent}" stroke-width="2"/><path d="M-26-12v48" stroke="#FFF5" stroke-width="4"/>`,
  watch: (
    main,
    accent,
  ) => `<rect x="-15" y="-54" width="30" height="104" rx="7" fill="${accent}"/><rect x="28" y="-6" width="9" height="9" rx="2" fill="${main}"/>
    <circle cy="-2" r="29" fill="#FFFCF5" stroke="${main}" stroke-width="6"/>
    ${placeAt(0, -2, `${repeatAround(12, `<path d="M0-22v3" stroke="#333" stroke-width="1.4"/>`)}<path d="M-10-8L0 0l15-11" fill="none" stroke="#333" stroke-width="2.4"/>`)}`,
  vase: (
    main,
    accent,
  ) => `<path d="M-17-50h34q-12 20 6 34q30 30-3 66h-40q-33-36-3-66q18-14 6-34z" fill="${main}"/>
    <path d="M-32 12l8-9 8 9 8-9 8 9 8-9 8 9 8-9 8 9M-29 25h58M-11-34h22" fill="none" stroke="${accent}" stroke-width="3.5"/>`,
  flower: (main, accent) =>
    `${repeatAround(7, `<ellipse cy="-26" rx="17" ry="24" fill="${main}"/>`)}<circle r="14" fill="${accent}"/>`,
} satisfies Record<string, (main: string, accent: string) => string>

export type Motif = keyof typeof MOTIFS
