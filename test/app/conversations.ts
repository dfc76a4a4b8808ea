import { TEST_USER } from "./testDevice.ts"

export const CONVERSATION_ID = "00000000-0000-4000-8000-0000000000c1"
export const PEER = { id: "00000000-0000-4000-8000-0000000000c2", name: "Mona Adel", photo: null }

export const createMessage = (sequence, fields = {}) => ({
  id: `00000000-0000-4000-9000-${String(sequence).padStart(12, "0")}`,
  conversation_id: CONVERSATION_ID,
  sequence,
  sender_id: PEER.id,
  client_id: null,
  body: `Message ${sequence}`,
  hidden_contacts: [],
  deal_event: null,
  sent_at: "2027-01-10T10:00:00.000Z",
  ...fields,
})

export const createConversation = (fields = {}) => ({
  id: CONVERSATION_ID,
  participant_ids: [TEST_USER.id, PEER.id],
  role: "hirer",
  peer: PEER,
  job_id: null,
  job_title: null,
  service: null,
  deal: null,
  deal_state: "none",
  is_read_only: false,
  contacts: null,
  own_review: null,
  last_message: createMessage(1),
  unread_count: 0,
  peer_read_sequence: 1,
  updated_at: "2027-01-10T10:00:00.000Z",
  ...fields,
})
