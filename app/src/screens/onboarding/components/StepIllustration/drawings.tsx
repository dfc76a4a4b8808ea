import { Circle, G, Path, Rect } from "react-native-svg"
import { colors } from "#theme/tokens.ts"

const { brand, brandSoft, highlight, ink, white } = colors

const birthdayCake = (
  <>
    <Rect x={92} y={80} width={96} height={54} rx={10} fill={white} />
    <Path
      d="M92 96v-6a10 10 0 0 1 10-10h76a10 10 0 0 1 10 10v6a12 12 0 0 1-24 0 12 12 0 0 1-24 0 12 12 0 0 1-24 0 12 12 0 0 1-24 0z"
      fill={brand}
    />
    {[116, 140, 164].map((x) => (
      <G key={x}>
        <Rect x={x - 4} y={56} width={8} height={24} rx={2} fill={white} />
        <Path d={`M${x} 29c5 6 7 9 7 13a7 7 0 0 1-14 0c0-4 2-7 7-13z`} fill={highlight} />
      </G>
    ))}
    <Path d="M110 121h.1M130 121h.1M150 121h.1M170 121h.1" stroke={brandSoft} strokeWidth={6} />
  </>
)

const phoneAndEnvelope = (
  <>
    <Rect x={92} y={26} width={62} height={108} rx={12} fill={white} />
    <Path d="M115 36h16" />
    <Path d="M105 58h22M105 70h14" stroke={brandSoft} strokeWidth={5} />
    <Rect x={104} y={110} width={38} height={12} rx={5} fill={brand} stroke="none" />
    <G transform="rotate(9 166 72)">
      <Rect x={132} y={48} width={70} height={48} rx={7} fill={highlight} />
      <Path d="M136 53l31 24 31-24" />
    </G>
  </>
)

const metroTicket = (
  <G transform="rotate(-9 140 82)">
    <Path
      d="M88 48h104a8 8 0 0 1 8 8v16a10 10 0 0 0 0 20v16a8 8 0 0 1-8 8H88a8 8 0 0 1-8-8V92a10 10 0 0 0 0-20V56a8 8 0 0 1 8-8z"
      fill={highlight}
    />
    <Rect x={99} y={70} width={82} height={24} rx={7} fill={white} />
    <Path
      d="M112 82h.1M123 82h.1M134 82h.1M146 82h.1M157 82h.1M168 82h.1"
      stroke={brand}
      strokeWidth={7}
    />
    <Path d="M101 59h26M154 105h26" />
  </G>
)

const nameBadge = (
  <>
    <Path d="M116 10l24 34 24-34" stroke={brand} strokeWidth={7} />
    <Rect x={86} y={50} width={108} height={72} rx={11} fill={white} />
    <Rect x={130} y={40} width={20} height={17} rx={4} fill={highlight} />
    <Circle cx={116} cy={79} r={10} fill={highlight} />
    <Path d="M99 110a17 16 0 0 1 34 0z" fill={brand} />
    <Path d="M146 80h34" strokeWidth={5} />
    <Path d="M146 94h24M146 106h14" stroke={brandSoft} strokeWidth={5} />
  </>
)

const pyramidsAndPin = (
  <>
    <Path d="M146 134l38-46 38 46z" fill={white} />
    <Path d="M58 134l50-62 52 62z" fill={highlight} />
    <Path d="M108 72l14 62M184 88l10 46" />
    <Path d="M150 92c-17-19-26-31-26-45a26 26 0 0 1 52 0c0 14-9 26-26 45z" fill={brand} />
    <Circle cx={150} cy={47} r={10} fill={white} />
  </>
)

const bell = (
  <G transform="rotate(10 140 76)">
    <Circle cx={140} cy={108} r={11} fill={brand} />
    <Path d="M140 24v8" />
    <Path d="M100 106c8-9 11-20 11-42a29 32 0 0 1 58 0c0 22 3 33 11 42z" fill={highlight} />
    <Path d="M123 62c0-8 3-14 9-17" stroke={white} strokeWidth={4} />
    <Path d="M97 42a46 46 0 0 0-6 28M183 42a46 46 0 0 1 6 28" stroke={brand} strokeWidth={4} />
  </G>
)

const crossingBarrier = (
  <>
    <Rect x={86} y={58} width={12} height={76} fill={white} />
    <Rect x={92} y={86} width={122} height={16} rx={8} fill={white} />
    <Path d="M122 86h16l-8 16h-16zM154 86h16l-8 16h-16zM186 86h16l-8 16h-16z" fill={brand} />
    <Circle cx={92} cy={94} r={12} fill={highlight} />
    <Rect x={64} y={34} width={56} height={28} rx={14} fill={ink} />
    <Circle cx={79} cy={48} r={9} fill={brand} stroke="none" />
    <Circle cx={105} cy={48} r={9} fill={highlight} stroke="none" />
  </>
)

export const DRAWINGS = {
  birthDate: birthdayCake,
  signIn: phoneAndEnvelope,
  code: metroTicket,
  name: nameBadge,
  governorate: pyramidsAndPin,
  consent: bell,
  underage: crossingBarrier,
}
