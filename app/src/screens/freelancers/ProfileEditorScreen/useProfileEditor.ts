import type { OwnProfile } from "@sekka/contract"
import { cloneDeep, isEqual } from "es-toolkit"
import { useEffect, useEffectEvent } from "react"
import type { Control } from "react-hook-form"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import {
  pickEdits,
  profileFormSchema,
  toFormValues,
  type ProfileFormValues,
  type ProfileSubmission,
} from "#services/freelancers/profileForm.ts"
import { useProfileMutation } from "#services/freelancers/useOwnProfile.ts"
import { useProfileDraft } from "#services/freelancers/useProfileDraft.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"

export interface ProfileFieldProps {
  control: Control<ProfileFormValues, unknown, ProfileSubmission>
}

/** The profile form, its draft and its saving. Images are saved as they change, outside the form. */
export const useProfileEditor = (profile: OwnProfile, onSaved: (profile: OwnProfile) => void) => {
  const user = useCurrentUser()
  const { savedValues, values, editedProfile, hasEdits, saveEdits } = useProfileDraft(profile)
  const profileUpdate = useProfileMutation("saveProfile")
  const accountUpdate = useUpdateMe()

  const { form, submit } = useSchemaForm(profileFormSchema, {
    defaultValues: values,
    mode: "onTouched",
    onSubmit: async ({ phone_e164: phone, socials, ...body }) => {
      const submittedValues = cloneDeep(form.getValues())
      const hasNewContacts = phone !== user.phone_e164 || !isEqual(socials, user.socials)
      const savedUser = hasNewContacts
        ? await accountUpdate.mutateAsync({ body: { phone_e164: phone, socials } })
        : user
      const savedProfile = await profileUpdate.mutateAsync({ body })
      // On a slow connection, more may have been typed while the request was in flight.
      const laterEdits = pickEdits(cloneDeep(form.getValues()), submittedValues)
      resetForm(toFormValues(savedProfile, savedUser), laterEdits)
      onSaved(savedProfile)
    },
  })

  const resetForm = (baseValues: ProfileFormValues, edits: Partial<ProfileFormValues> = {}) => {
    form.reset({ ...baseValues, ...edits })
    saveEdits(edits)
  }

  // The store freezes what it is given, so it gets a copy.
  const storeEdits = useEffectEvent((newValues: ProfileFormValues) =>
    saveEdits(cloneDeep(pickEdits(newValues, savedValues))),
  )
  const { subscribe } = form
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => storeEdits(state.values) }),
    [subscribe],
  )

  // The form may have opened on a cached profile. Fields without edits follow the fresh one.
  const adoptSavedValues = useEffectEvent(() => {
    if (Object.keys(pickEdits(form.getValues(), values)).length > 0) form.reset(values)
  })
  const savedValuesKey = JSON.stringify(savedValues)
  useEffect(() => adoptSavedValues(), [savedValuesKey])

  return {
    form,
    editedProfile,
    hasEdits,
    isSaving: form.formState.isSubmitting,
    hasErrors: form.formState.isSubmitted && Object.keys(form.formState.errors).length > 0,
    discardEdits: () => resetForm(savedValues),
    saveProfile: ({ published }: { published: boolean }) => {
      form.setValue("published", published)
      submit()
    },
  }
}

export type ProfileEditor = ReturnType<typeof useProfileEditor>
