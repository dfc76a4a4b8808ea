import Svg, { Circle, G, Path, Rect } from "react-native-svg"
import { colors } from "#theme/tokens.ts"

const { brand, brandSoft, highlight, white } = colors

export const HERO_SIZE = { width: 390, height: 380 }

export const HERO_STATIONS = [
  { labelKey: "welcome_station_find", x: 236, y: 316 },
  { labelKey: "welcome_station_plan", x: 160, y: 206 },
  { labelKey: "welcome_station_hired", x: 304, y: 96 },
] as const

const cairoTowerAndPalm = (
  <G fill="none" stroke={brandSoft} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
    <Path d="M136 92V42l-5-10h26l-5 10v50M136 32v-7h16v7M144 25V10M136 44l16 12-16 12 16 12-16 12M152 44l-16 12 16 12-16 12 16 12" />
    <Path d="M186 92c3-12 3-22 1-32M187 60c-6-8-14-7-19-2M187 60c6-8 14-7 19-2M187 60c-7 0-12 5-13 11M187 60c7 0 12 5 13 11M187 60c-2-7 0-12 4-15" />
    <Path d="M218 92V76h38v16M222 76c0-10 8-14 15-20 7 6 15 10 15 20M237 56v-7" />
  </G>
)

const pyramids = (
  <G fill={brand} stroke={brandSoft} strokeWidth={3} strokeLinejoin="round">
    <Path d="M236 204l24-28 24 28z" />
    <Path d="M186 204l34-42 36 42zM220 162l10 42" />
  </G>
)

const train = (
  <G>
    <Rect x={-60} y={272} width={104} height={34} rx={8} fill={white} />
    <Path
      d="M57 272h72c14 0 24 12 27 26a7 7 0 0 1-7 8H57a8 8 0 0 1-8-8v-18a8 8 0 0 1 8-8z"
      fill={white}
    />
    {[-28, -5, 18, 58, 81, 104].map((x) => (
      <Rect key={x} x={x} y={279} width={17} height={12} rx={3} fill={brand} />
    ))}
    <Path d="M127 279h3c7 0 12 5 16 12h-19z" fill={brand} />
    <Path d="M-60 298H44M49 298h106" stroke={highlight} strokeWidth={4} />
  </G>
)

/** The logo's line at full size: a train sets off past Cairo's landmarks towards the flag. */
const HeroDrawing = () => (
  <Svg width="100%" height="100%" viewBox={`0 0 ${HERO_SIZE.width} ${HERO_SIZE.height}`}>
    <Circle cx={62} cy={48} r={20} fill={highlight} />
    {cairoTowerAndPalm}
    {pyramids}
    <Path
      d="M-400 316h690a55 55 0 0 0 0-110H100a55 55 0 0 1 0-110h204"
      fill="none"
      stroke={white}
      strokeWidth={10}
    />
    {train}
    <Path d="M304 84V30" stroke={white} strokeWidth={4} strokeLinecap="round" />
    <Path d="M306 30l42 15-42 15z" fill={highlight} />
    {HERO_STATIONS.map(({ labelKey, x, y }) => (
      <Circle key={labelKey} cx={x} cy={y} r={12} fill={brand} stroke={white} strokeWidth={7} />
    ))}
  </Svg>
)

export default HeroDrawing
