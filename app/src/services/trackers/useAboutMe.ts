import { useQueryClient } from "@tanstack/react-query"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"

export const useAboutMe = () => useApiQuery("getAboutMe", {}, { isPersisted: true })

const useAboutMeMutation = (name: "replaceAboutMe" | "addToAboutMe") => {
  const queryClient = useQueryClient()
  return useApiMutation(name, {
    invalidates: ["listTrackers", "getJobFit"],
    onSuccess: (aboutMe) => void queryClient.setQueryData(getQueryKey("getAboutMe", {}), aboutMe),
  })
}

export const useReplaceAboutMe = () => useAboutMeMutation("replaceAboutMe")

export const useAddToAboutMe = () => useAboutMeMutation("addToAboutMe")

export const useExtractAboutMe = () => useApiMutation("extractAboutMe", { isErrorHandled: true })

export const useJobFit = (jobId: string) => useApiQuery("getJobFit", { params: { id: jobId } })
