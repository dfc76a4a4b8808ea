import { createHash, createHmac } from "node:crypto"

/** For values that are unguessable in themselves, such as session tokens. */
export const computeHash = (value: string) => createHash("sha256").update(value).digest("base64url")

/** For guessable values such as codes and phone numbers. `purpose` keeps uses apart. */
export const computeKeyedHash = (secret: string, purpose: string, value: string) =>
  createHmac("sha256", secret).update(`${purpose}:${value}`).digest("base64url")
