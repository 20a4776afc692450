// Crashlytics has no web version, so the web app reports nothing.
export function startCrashReports(): void {}

export function reportFault(): void {}
