import { mkdir, readFile, rm, writeFile } from "node:fs/promises"
import { basename, join } from "node:path"
import type { FileStorage } from "./fileStorage.ts"

export const createDirectoryStorage = (directory: string): FileStorage => {
  const resolvePath = (key: string) => join(directory, basename(key))
  return {
    async write(key, bytes) {
      await mkdir(directory, { recursive: true })
      await writeFile(resolvePath(key), bytes)
    },
    read: (key) =>
      readFile(resolvePath(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null
        throw error
      }),
    delete: (key) => rm(resolvePath(key), { force: true }),
  }
}
