export const DEFAULT_PORT = 8080;
export const DEFAULT_DATA_DIR = '.data';
