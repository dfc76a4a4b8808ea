import type { Conversation } from "@sekka/contract"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Clock from "lucide-react-native/icons/clock"
import Handshake from "lucide-react-native/icons/handshake"

const DEAL_STATUSES = {
  none: { labelKey: "deal_none", tone: "brand", icon: Handshake },
  proposedByPeer: { labelKey: "deal_waiting_for_you", tone: "warning", icon: Clock },
  proposed: { labelKey: "deal_waiting_for_peer", tone: "neutral", icon: Clock },
  agreed: { labelKey: "deal_agreed", tone: "success", icon: Handshake },
  finished: { labelKey: "deal_finished", tone: "neutral", icon: CircleCheck },
} as const

export const getDealStatus = ({ deal_state: state, deal, peer }: Conversation) =>
  DEAL_STATUSES[state === "proposed" && deal?.proposed_by === peer.id ? "proposedByPeer" : state]
