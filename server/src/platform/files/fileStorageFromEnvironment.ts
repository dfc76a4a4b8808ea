import { z } from "zod"
import { parseEnvironment } from "../environment.ts"
import { createDirectoryStorage } from "./directoryStorage.ts"

const fileEnvironmentSchema = z.object({ FILES_DIRECTORY: z.string() })

export const createFileStorageFromEnvironment = () =>
  createDirectoryStorage(parseEnvironment(fileEnvironmentSchema).FILES_DIRECTORY)
