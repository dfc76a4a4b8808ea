import { ADVISERS } from "./advisers.ts"
import { ARTISANS } from "./artisans.ts"
import { BUILDERS } from "./builders.ts"
import { DESIGNERS } from "./designers.ts"
import { DEVELOPERS } from "./developers.ts"
import { MARKETERS } from "./marketers.ts"
import { MEDIA_MAKERS } from "./mediaMakers.ts"

export type { SampleFreelancer } from "./sampleFreelancer.ts"

export const SAMPLE_FREELANCERS = [
  ...DESIGNERS,
  ...MEDIA_MAKERS,
  ...MARKETERS,
  ...DEVELOPERS,
  ...BUILDERS,
  ...ARTISANS,
  ...ADVISERS,
]
