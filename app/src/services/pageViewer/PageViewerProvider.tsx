import { useCallback, useState, type PropsWithChildren } from "react"
import type { PageViewerProps } from "#ports/AppPorts.ts"
import { usePorts } from "#services/ServicesContext.ts"
import { OpenPageContext } from "./useOpenPage.ts"

const PageViewerProvider = ({ children }: PropsWithChildren) => {
  const { PageViewer } = usePorts()
  const [page, setPage] = useState<PageViewerProps | null>(null)

  const openPage = useCallback(async (url: string) => {
    await new Promise<void>((resolve) => setPage({ url, onClose: () => resolve() }))
    setPage(null)
  }, [])

  return (
    <OpenPageContext value={openPage}>
      {children}
      {page && <PageViewer key={page.url} {...page} />}
    </OpenPageContext>
  )
}

export default PageViewerProvider
