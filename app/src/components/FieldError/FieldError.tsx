import CircleAlert from "lucide-react-native/icons/circle-alert"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"

interface FieldErrorProps {
  message: string | null | undefined
}

/** Red is also the brand colour, so an error always carries an icon. */
const FieldError = ({ message }: FieldErrorProps) => {
  if (!message) return null
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <Icon icon={CircleAlert} size={14} color="brand" className="mt-0.5" />
      <Text variant="caption" weight="medium" color="brand" className="flex-1">
        {message}
      </Text>
    </View>
  )
}

export default FieldError
