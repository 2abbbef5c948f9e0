// Apart from settings.ts, so that the staff commands start without loading zod.
export const DEFAULT_PORT = 8080;
export const DEFAULT_DATA_DIR = '.data';
