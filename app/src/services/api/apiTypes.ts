import type { EndpointInput, EndpointName, EndpointOutput, Endpoints, Page } from "@sekka/contract"
import type { UploadFile } from "#ports/AppPorts.ts"

export interface Upload {
  file: UploadFile
  /** Receives the fraction sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void
}

export type ApiInput<Name extends EndpointName> = EndpointInput<Endpoints[Name]> &
  (Endpoints[Name] extends { fileField: string } ? Upload : unknown)

export type ApiOutput<Name extends EndpointName> = EndpointOutput<Endpoints[Name]>

/** The endpoints that answer with `{items, next_cursor}`. */
export type PagedEndpointName = {
  [Name in EndpointName]: ApiOutput<Name> extends Page<unknown> ? Name : never
}[EndpointName]

export type PageItem<Name extends EndpointName> =
  ApiOutput<Name> extends Page<infer Item> ? Item : never

export type CallApi = <Name extends EndpointName>(
  name: Name,
  input: ApiInput<Name>,
  signal?: AbortSignal,
) => Promise<ApiOutput<Name>>
