import type { LucideIcon } from "lucide-react-native"
import Bell from "lucide-react-native/icons/bell"
import Check from "lucide-react-native/icons/check"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Search from "lucide-react-native/icons/search"
import TrafficCone from "lucide-react-native/icons/traffic-cone"
import Users from "lucide-react-native/icons/users"
import WifiOff from "lucide-react-native/icons/wifi-off"

interface Point {
  x: number
  y: number
}

/** A dotted line from a first station, past a stop, to a destination, in a 260 by 160 box. */
export interface Scene {
  path: string
  start: Point
  stop?: Point
  destination: Point
  /** Drawn at the destination. Without one, the destination is a flag. */
  icon?: LucideIcon
}

const CLIMB = {
  path: "M44 128H96a20 20 0 0 0 20-20V82a20 20 0 0 1 20-20h14",
  start: { x: 34, y: 128 },
  stop: { x: 116, y: 96 },
  destination: { x: 180, y: 62 },
}

const LOOP = {
  path: "M40 132H196a31 31 0 0 0 0-62H160",
  start: { x: 30, y: 132 },
  stop: { x: 227, y: 101 },
  destination: { x: 130, y: 70 },
}

const DESCENT = {
  path: "M42 36H70a20 20 0 0 1 20 20V74a20 20 0 0 0 20 20H226",
  start: { x: 32, y: 36 },
  stop: { x: 232, y: 94 },
  destination: { x: 148, y: 94 },
}

const INTERRUPTION = {
  path: "M38 80H90M176 80H226",
  start: { x: 28, y: 80 },
  stop: { x: 234, y: 80 },
  destination: { x: 130, y: 80 },
}

export const SCENES = {
  journey: {
    path: "M42 122H150a22 22 0 0 0 0-44H110a22 22 0 0 1 0-44H210",
    start: { x: 30, y: 122 },
    stop: { x: 130, y: 78 },
    destination: { x: 222, y: 44 },
  },
  search: { ...LOOP, icon: Search },
  chat: { ...DESCENT, icon: MessageCircle },
  notifications: { ...CLIMB, icon: Bell },
  people: { ...DESCENT, icon: Users },
  posts: { ...CLIMB, icon: ClipboardList },
  done: { ...LOOP, icon: Check },
  offline: { ...INTERRUPTION, icon: WifiOff },
  error: { ...INTERRUPTION, icon: TrafficCone },
} satisfies Record<string, Scene>

export type IllustrationName = keyof typeof SCENES
