import type { Tracker } from "@sekka/contract"
import Archive from "lucide-react-native/icons/archive"
import { useCallback, useMemo, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import VirtualList from "#components/VirtualList/VirtualList.tsx"
import { useRefreshControl } from "#hooks/useRefreshControl.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import TrackerSheets from "#screens/trackers/components/TrackerSheets/TrackerSheets.tsx"
import type { TrackerSheetName } from "#screens/trackers/components/TrackerSheets/useTrackerMenu.ts"
import { buildRows, type MyJobsRow } from "../buildRows.ts"
import TrackerCard from "./TrackerCard.tsx"

interface TrackerListProps {
  trackers: Tracker[]
  header: ReactElement | null
  onRefresh: () => Promise<unknown>
}

const TrackerList = ({ trackers, header, onRefresh }: TrackerListProps) => {
  const { t } = useTranslation("trackers")
  const refreshControl = useRefreshControl(onRefresh)
  const sheets = useSheetGroup<TrackerSheetName>()
  const [selectedId, setSelectedId] = useState<string>()
  const [isArchiveOpen, setIsArchiveOpen] = useState(false)
  const rows = useMemo(() => buildRows(trackers, isArchiveOpen), [trackers, isArchiveOpen])
  const selectedTracker = trackers.find(({ id }) => id === selectedId)

  const { open: openSheet } = sheets
  const handleMenuPress = useCallback(
    (trackerId: string) => {
      setSelectedId(trackerId)
      openSheet("menu")
    },
    [openSheet],
  )

  const renderRow = (row: MyJobsRow) => {
    if (row.type === "tracker")
      return <TrackerCard tracker={row.tracker} onMenuPress={handleMenuPress} />
    if (row.type === "stage")
      return <SectionHeader title={t(`stage_${row.stage}`)} count={row.count} className="pt-1" />
    return (
      <Button
        variant="quiet"
        size="medium"
        icon={Archive}
        label={t(isArchiveOpen ? "archive_hide" : "archive_show", { total: row.count })}
        onPress={() => setIsArchiveOpen(!isArchiveOpen)}
      />
    )
  }

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <View className="px-4 pb-3">{renderRow(item)}</View>}
        ListHeaderComponent={header}
        refreshControl={refreshControl}
      />
      {selectedTracker && <TrackerSheets tracker={selectedTracker} sheets={sheets} />}
    </>
  )
}

export default TrackerList
