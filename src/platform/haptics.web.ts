/** Browsers log an error for a vibration that does not follow a tap, so the web build never vibrates. */
export function playHaptic(): void {}
