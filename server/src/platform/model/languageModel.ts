import type { z } from "zod"

export interface ModelRequest<Output> {
  /** Written by us. It must describe the output fields, which servers do not add to the prompt. */
  instructions: string
  /** Untrusted text such as ads and users' words. It is sent as JSON, apart from the instructions. */
  data: Record<string, unknown>
  outputSchema: z.ZodType<Output>
}

export interface LanguageModel {
  /** Rejects on a timeout, a server error, or output that fails `outputSchema`. */
  generate<Output>(request: ModelRequest<Output>): Promise<Output>
}
