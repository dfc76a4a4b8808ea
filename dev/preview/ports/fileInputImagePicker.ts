import type { ImagePicker } from "@sekka/app/ports/AppPorts.ts"

export const fileInputImagePicker: ImagePicker = {
  pickImages: async (maxCount) => {
    const input = document.createElement("input")
    input.type = "file"
    input.accept = "image/jpeg,image/png,image/webp"
    input.multiple = maxCount > 1
    await new Promise((resolve) => {
      input.addEventListener("change", resolve)
      input.addEventListener("cancel", resolve)
      input.click()
    })
    return Array.from(input.files ?? [])
      .slice(0, maxCount)
      .map((file) => ({ uri: URL.createObjectURL(file), byteCount: file.size, file }))
  },
}
