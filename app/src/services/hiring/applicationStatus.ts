import type { Application } from "@sekka/contract"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleMinus from "lucide-react-native/icons/circle-minus"
import Handshake from "lucide-react-native/icons/handshake"
import Star from "lucide-react-native/icons/star"
import Undo2 from "lucide-react-native/icons/undo-2"

const APPEARANCES = {
  submitted: { icon: CircleCheck, tone: "success" },
  shortlisted: { icon: Star, tone: "success" },
  agreed: { icon: Handshake, tone: "success" },
  rejected: { icon: CircleMinus, tone: "neutral" },
  withdrawn: { icon: Undo2, tone: "neutral" },
} as const

/** How an application's status is shown. An agreed deal takes the place of "shortlisted". */
export const getStatusAppearance = (application: Application) => {
  const name = application.has_deal ? ("agreed" as const) : application.status
  return { name, ...APPEARANCES[name] }
}
