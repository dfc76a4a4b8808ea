import type { PropsWithChildren } from "react"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"

const RowGroup = ({ title, children }: PropsWithChildren<{ title?: string }>) => (
  <View className="gap-2">
    {title !== undefined && <SectionHeader title={title} />}
    <Card variant="outline" padding="none" className="px-4 py-1">
      {children}
    </Card>
  </View>
)

export default RowGroup
