import type { FileSaver } from "@sekka/app/ports/AppPorts.ts"

export const downloadFileSaver: FileSaver = {
  saveTextFile: ({ name, mimeType, text }) => {
    const link = document.createElement("a")
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    link.download = name
    link.click()
    URL.revokeObjectURL(link.href)
    return Promise.resolve(true)
  },
}
