import type { OwnProfile } from "@sekka/contract"
import { useDraft } from "#hooks/useDraft.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { applyFormValues, toFormValues, type ProfileFormValues } from "./profileForm.ts"

const NO_EDITS: Partial<ProfileFormValues> = {}

/** The unsaved edits to the signed-in person's profile, which are kept on the device. */
export const useProfileDraft = (profile: OwnProfile) => {
  const savedValues = toFormValues(profile, useCurrentUser())
  const [edits, saveEdits] = useDraft("profile", NO_EDITS)
  const values = { ...savedValues, ...edits }
  return {
    savedValues,
    values,
    editedProfile: applyFormValues(profile, values),
    hasEdits: Object.keys(edits).length > 0,
    saveEdits,
  }
}
