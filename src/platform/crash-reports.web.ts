// @bugsnag/expo runs only on phones, so the web build reports nothing.
export function startCrashReports(): void {}

export function tagCrashReports(): void {}

export function reportCrash(): void {}
