export interface CrashReporter {
  report(error: Error, userId?: string): void
}
