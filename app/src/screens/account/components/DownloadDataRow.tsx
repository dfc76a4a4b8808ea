import Download from "lucide-react-native/icons/download"
import { useTranslation } from "react-i18next"
import ListRow from "#components/ListRow/ListRow.tsx"
import { useDataDownload } from "#services/account/useDataDownload.ts"

const DownloadDataRow = () => {
  const { t } = useTranslation("account")
  const download = useDataDownload()
  return (
    <ListRow
      hasDivider
      hasChevron={false}
      icon={Download}
      label={t("download")}
      description={t(download.isPending ? "download_pending" : "download_hint")}
      isDisabled={download.isPending}
      onPress={download.mutate}
    />
  )
}

export default DownloadDataRow
