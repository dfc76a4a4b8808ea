import { createRequiredContext } from "#utils/createRequiredContext.ts"
import type { SessionManager } from "./session/createSessionManager.ts"
import type { DeviceServices, Session } from "./session/openSession.ts"

type Services = DeviceServices & Omit<Session, "close"> & Pick<SessionManager, "signIn" | "signOut">

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext")

export const usePorts = () => useServices().ports
