import ExternalLink from "lucide-react-native/icons/external-link"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Modal, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { WebView } from "react-native-webview"
import DirectionRoot from "#components/DirectionRoot/DirectionRoot.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import ProgressBar from "#components/ProgressBar/ProgressBar.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import { useOpenLink } from "#hooks/useOpenLink.ts"
import type { PageViewerProps } from "#ports/AppPorts.ts"

const WebViewPageViewer = ({ url, onClose }: PageViewerProps) => {
  const { t } = useTranslation("shell")
  const insets = useSafeAreaInsets()
  const openLink = useOpenLink()
  const [webView, setWebView] = useState<WebView | null>(null)
  const [page, setPage] = useState({ url, canGoBack: false })
  const [progress, setProgress] = useState(0)

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={page.canGoBack ? () => webView?.goBack() : onClose}
    >
      <DirectionRoot>
        <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
          <ScreenHeader
            hasDivider
            leading="close"
            title={new URL(page.url).hostname}
            onBack={onClose}
            trailing={
              <IconButton
                icon={ExternalLink}
                label={t("open_in_browser")}
                onPress={() => openLink(url)}
              />
            }
          />
          {progress < 1 && (
            <ProgressBar label={t("loading")} value={Math.round(progress * 100)} max={100} />
          )}
          <WebView
            ref={setWebView}
            // Cookies of one account's visits must not remain for the next.
            incognito
            allowsBackForwardNavigationGestures
            source={{ uri: url }}
            onNavigationStateChange={setPage}
            onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
            renderError={() => (
              <View className="absolute inset-0 bg-white">
                <EmptyState
                  illustration="offline"
                  title={t("page_failed_title")}
                  message={t("page_failed_message")}
                  action={{ label: t("retry"), onPress: () => webView?.reload() }}
                />
              </View>
            )}
          />
        </View>
      </DirectionRoot>
    </Modal>
  )
}

export default WebViewPageViewer
