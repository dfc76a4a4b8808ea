import type { PortfolioItem } from "@sekka/contract"
import X from "lucide-react-native/icons/x"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { Modal, StatusBar, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit"
import DirectionRoot from "#components/DirectionRoot/DirectionRoot.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import RemoteImage from "#components/RemoteImage/RemoteImage.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import ThumbnailStrip from "./ThumbnailStrip.tsx"

/** The shown image and one on each side. */
const MOUNTED_IMAGE_COUNT = 3

interface ImageViewerProps {
  items: PortfolioItem[]
  initialIndex: number
  onClose: () => void
}

/** A full-screen gallery with swiping and pinch zoom. It is open while it is mounted. */
const ImageViewer = ({ items, initialIndex, onClose }: ImageViewerProps) => {
  const { t } = useTranslation("freelancers")
  const { isRtl } = useLanguage()
  const insets = useSafeAreaInsets()
  const galleryRef = useRef<GalleryRefType>(null)
  const [activeIndex, setActiveIndex] = useState(initialIndex)
  const [frame, setFrame] = useState({ width: 0, height: 0 })

  const renderItem = (item: PortfolioItem, index: number) => (
    <View aria-hidden={index !== activeIndex} style={fitContainer(item.width / item.height, frame)}>
      <RemoteImage
        image={item}
        size={index === activeIndex ? "large" : "thumbnail"}
        label={item.caption || t("sample_number", { number: index + 1 })}
      />
    </View>
  )

  return (
    <Modal
      aria-label={t("work")}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* A modal is a separate native root, which inherits neither gestures nor direction. */}
      <GestureHandlerRootView>
        <DirectionRoot>
          <View
            className="flex-1 bg-ink"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <View className="min-h-14 flex-row items-center px-2">
              <IconButton icon={X} color="white" label={t("close")} onPress={onClose} />
              <Text
                aria-live="polite"
                variant="label"
                color="white"
                align="center"
                className="me-11 flex-1"
              >
                {t("position_of_total", { position: activeIndex + 1, total: items.length })}
              </Text>
            </View>
            <View
              className="flex-1"
              onLayout={({ nativeEvent: { layout } }) =>
                setFrame({ width: layout.width, height: layout.height })
              }
            >
              <Gallery
                ref={galleryRef}
                data={items}
                keyExtractor={(item) => item.id}
                renderItem={renderItem}
                initialIndex={initialIndex}
                windowSize={MOUNTED_IMAGE_COUNT}
                rtl={isRtl}
                onIndexChange={setActiveIndex}
              />
            </View>
            <Text isUserText color="white" align="center" className="min-h-16 px-6 py-2">
              {items[activeIndex]?.caption}
            </Text>
            <ThumbnailStrip
              items={items}
              activeIndex={activeIndex}
              onSelect={(index) => galleryRef.current?.setIndex(index)}
            />
          </View>
        </DirectionRoot>
      </GestureHandlerRootView>
    </Modal>
  )
}

export default ImageViewer
