import { parseEnvironment } from "@sekka/server/platform/environment.ts"
import { createModelFromEnvironment } from "@sekka/server/platform/model/modelFromEnvironment.ts"
import { z } from "zod"
import { getDevDatabaseUrl } from "./localDatabase.ts"
import type { DevServerOptions } from "./startDevServer.ts"

const devEnvironmentSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().positive().default(3000),
  DEV_SEED: z.stringbool().default(true),
  DEV_LIMITS: z.stringbool().default(true),
})

export const readDevOptions = (): DevServerOptions => {
  const environment = parseEnvironment(devEnvironmentSchema)
  return {
    databaseUrl: getDevDatabaseUrl(),
    host: environment.HOST,
    port: environment.PORT,
    hasSamples: environment.DEV_SEED,
    hasRateLimits: environment.DEV_LIMITS,
    hasScheduledSweeps: true,
    ports: { model: createModelFromEnvironment() },
  }
}
