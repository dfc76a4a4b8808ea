import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { showToast } from "#components/Toast/toastStore.ts"
import { useServices } from "#services/ServicesContext.ts"

/** Unique to the second, because iOS refuses to create a file whose name is taken. */
const toFileName = (exportedAt: string) =>
  `sekka-data-${exportedAt.replace(/\..*/, "").replace(/\D/g, "-")}.json`

/** Saves everything stored about the account as a JSON file. The export is never cached. */
export const useDataDownload = () => {
  const { t } = useTranslation("account")
  const { callApi, ports } = useServices()
  return useMutation({
    mutationFn: async () => {
      const personalData = await callApi("exportPersonalData", {})
      return ports.fileSaver.saveTextFile({
        name: toFileName(personalData.exported_at),
        mimeType: "application/json",
        text: JSON.stringify(personalData, null, 2),
      })
    },
    onSuccess: (isSaved) => {
      if (isSaved) showToast(t("download_done"))
    },
  })
}
