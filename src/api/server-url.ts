/** Empty on the web, where the app and the API share an origin. */
const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/(\/api)?\/*$/, '');

/** Completes a URL that the server gave relative to itself, such as a picture's. */
export function onServer(url: string): string;
export function onServer(url: string | null | undefined): string | undefined;
export function onServer(url: string | null | undefined): string | undefined {
  return url?.startsWith('/') ? SERVER_ORIGIN + url : (url ?? undefined);
}
