import { Directory } from "expo-file-system"
import { z } from "zod"
import type { FileSaver } from "#ports/AppPorts.ts"

/** Android's code, then iOS's. */
const cancellationSchema = z.object({
  code: z.enum(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"]),
})

/** Writes straight into a directory that the person picks, so no copy stays in the app's cache. */
export const nativeFileSaver: FileSaver = {
  saveTextFile: async ({ name, mimeType, text }) => {
    try {
      const directory = await Directory.pickDirectoryAsync()
      directory.createFile(name, mimeType).write(text)
      return true
    } catch (error) {
      if (cancellationSchema.safeParse(error).success) return false
      throw error
    }
  },
}
