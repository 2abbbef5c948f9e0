type Values = Readonly<Record<string, unknown>>;

/** Turns "GET /stores/:id" and its values into a method and a path on the server. */
export function routePath(route: string, params: Values = {}, query: Values = {}): { method: string; path: string } {
  const [method = '', pattern = ''] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method, path: `/api${path}${search && `?${search}`}` };
}
