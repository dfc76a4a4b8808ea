export interface FileStorage {
  write(key: string, bytes: Buffer, contentType: string): Promise<void>
  /** Returns null when no file has this key. */
  read(key: string): Promise<Buffer | null>
  delete(key: string): Promise<void>
}
