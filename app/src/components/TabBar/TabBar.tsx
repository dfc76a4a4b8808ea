import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { Pressable, View } from "react-native"
import CountBadge from "#components/CountBadge/CountBadge.tsx"
import Text from "#components/Text/Text.tsx"
import { colors, shadows } from "#theme/tokens.ts"

const ICON_SIZE = 22

/** Reads each screen's `title`, `tabBarIcon`, `tabBarBadge` and `tabBarAccessibilityLabel`. */
const TabBar = ({ state, descriptors, navigation, insets }: BottomTabBarProps) => (
  <View
    role="tablist"
    className="flex-row bg-white px-1"
    style={[shadows.bottomBar, { paddingBottom: insets.bottom }]}
  >
    {state.routes.map((route, index) => {
      const options = descriptors[route.key]?.options ?? {}
      const isFocused = index === state.index

      const handlePress = () => {
        const event = navigation.emit({
          type: "tabPress",
          target: route.key,
          canPreventDefault: true,
        })
        if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params)
      }

      return (
        <Pressable
          key={route.key}
          role="tab"
          aria-selected={isFocused}
          aria-label={options.tabBarAccessibilityLabel ?? options.title}
          onPress={handlePress}
          className="min-h-[62px] flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
        >
          <View>
            {options.tabBarIcon?.({
              focused: isFocused,
              color: isFocused ? colors.brand : colors.muted,
              size: ICON_SIZE,
            })}
            <CountBadge
              count={Number(options.tabBarBadge ?? 0)}
              className="absolute -top-2 start-3.5"
            />
          </View>
          <Text
            variant="caption"
            weight={isFocused ? "semibold" : "medium"}
            color={isFocused ? "ink" : "muted"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {options.title}
          </Text>
        </Pressable>
      )
    })}
  </View>
)

export default TabBar
