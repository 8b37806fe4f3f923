const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Present in development only. `host` is how this device reached the dev server, such as `192.168.1.20:8081`. */
export type Development = { readonly host: string | undefined };

/** The base URL without its last slash, or `null` when it is unset or may not be used. A browser takes `/path` from its `page`. */
export function baseUrlOf(
  setting: string | undefined,
  development: Development | null,
  page?: string,
): string | null {
  let url: URL;
  try {
    url = setting?.startsWith('/') ? new URL(setting, page) : new URL(setting ?? '');
  } catch {
    return null;
  }
  const loopback = LOOPBACK.includes(url.hostname);
  const allowed = url.protocol === 'https:' || (url.protocol === 'http:' && (loopback || development));
  if (!allowed || url.username || url.password || url.search || url.hash) return null;
  // To a phone, localhost is the phone itself.
  if (loopback && development?.host) url.hostname = new URL(`http://${development.host}`).hostname;
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}

export function urlOf(base: string, path: string): string {
  return `${base}/${path.split('/').map(encodeURIComponent).join('/')}`;
}
