export async function runServer(..._: unknown[]): Promise<void> {}
