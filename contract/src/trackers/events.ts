export interface TrackerServerEvents {
  /** Another feature, such as an application or a deal, moved one of the user's trackers. */
  "tracker:update": (payload: { tracker_id: string }) => void
}
