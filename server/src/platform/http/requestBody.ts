import { promisify } from "node:util"
import { LIMITS } from "@sekka/contract"
import express, { type Request, type Response } from "express"
import multer from "multer"
import { reviveStorableText, toStorableFields } from "../database/storableText.ts"
import { ApiError, InvalidInputError } from "./apiErrors.ts"
import { messages } from "./messages.ts"

const MAX_TEXT_FIELDS = 10

export const readJsonBody = promisify(
  express.json({ limit: LIMITS.jsonBodyBytes, reviver: reviveStorableText }),
)

const upload = multer({
  limits: { fileSize: LIMITS.imageBytes, files: 1, fields: MAX_TEXT_FIELDS },
})

/** Returns the file sent as `fileField`, and puts the text fields in `request.body`. */
export const readMultipartBody = async (
  request: Request,
  response: Response,
  fileField: string,
) => {
  await promisify(upload.single(fileField))(request, response).catch((error: unknown) => {
    throw error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE"
      ? new ApiError(413, "too_large", messages.fileTooLarge)
      : new ApiError(422, "malformed_request", messages.malformedRequest)
  })
  if (!request.file) throw new InvalidInputError({ [fileField]: messages.fileMissing })
  request.body = toStorableFields(request.body)
  return request.file.buffer
}
