import type { PortfolioItem } from "@sekka/contract"
import { useState } from "react"
import ImageViewer from "./ImageViewer.tsx"

/** Returns an element to render anywhere, and a function that opens it at one of `items`. */
export const useImageViewer = (items: PortfolioItem[]) => {
  const [openedId, setOpenedId] = useState<string | null>(null)
  const initialIndex = items.findIndex((item) => item.id === openedId)
  return {
    openViewer: (item: PortfolioItem) => setOpenedId(item.id),
    viewer: initialIndex >= 0 && (
      <ImageViewer items={items} initialIndex={initialIndex} onClose={() => setOpenedId(null)} />
    ),
  }
}
