/** Browsers log an error for a vibration that no tap led to, so the web stays still. */
export function playHaptic(): void {}
