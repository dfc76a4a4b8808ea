import { z } from "zod"
import { parseEnvironment } from "../environment.ts"
import { createDirectoryStorage } from "./directoryStorage.ts"
import { createS3Storage } from "./s3Storage.ts"

const directoryEnvironmentSchema = z.object({
  FILES_DIRECTORY: z.string("is required unless S3_BUCKET_URL is set"),
})

const s3EnvironmentSchema = z.object({
  S3_BUCKET_URL: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
})

export const createFileStorageFromEnvironment = (environment = process.env) => {
  if (!environment.S3_BUCKET_URL) {
    const { FILES_DIRECTORY } = parseEnvironment(directoryEnvironmentSchema, environment)
    return createDirectoryStorage(FILES_DIRECTORY)
  }
  const settings = parseEnvironment(s3EnvironmentSchema, environment)
  return createS3Storage({
    bucketUrl: settings.S3_BUCKET_URL,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  })
}
