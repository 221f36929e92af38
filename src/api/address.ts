import { z } from 'zod';

const OLLAMA_PORT = '11434';
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
/** Endpoint paths that people copy from a server's documentation along with its base URL. */
const ENDPOINT_PATH_PATTERN = /\/(api(\/(chat|tags|generate))?|chat\/completions|models)$/;

const LOCAL_HOST_PATTERNS = [
  /^(10|127)\.\d+\.\d+\.\d+$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  // IPv6 loopback, unique local (fc00::/7) and link-local (fe80::/10).
  /^\[(::1|f[cd][\da-f]{2}:.*|fe[89ab][\da-f]:.*)\]$/,
  // An mDNS name, and an unqualified name such as localhost.
  /\.local\.?$/,
  /^[a-z][a-z\d_-]*$/,
];

/** Whether the host of `url` is this device or on a private network. */
export function isLocalUrl(url: string): boolean {
  const { hostname } = new URL(url);
  return LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
}

export function isSameOrigin(firstUrl: string, secondUrl: string): boolean {
  return new URL(firstUrl).origin === new URL(secondUrl).origin;
}

/** Without a scheme, a local host gets http and any other https. */
function parseUrl(text: string): URL | undefined {
  const hasScheme = SCHEME_PATTERN.test(text);
  const url = hasScheme ? text : `http://${text}`;
  if (!URL.canParse(url)) return undefined;
  return new URL(hasScheme || isLocalUrl(url) ? url : `https://${text}`);
}

function findUrlProblem(url: URL): string | undefined {
  if (url.protocol !== 'http:' && url.protocol !== 'https:')
    return 'The address must start with http:// or https://.';
  if (url.username || url.password) return 'Leave the user name and password out of the address.';
  if (url.hostname === '0.0.0.0') return "Enter the server's own IP address instead of 0.0.0.0.";
  if (url.protocol === 'http:' && !isLocalUrl(url.href))
    return 'Plain http works only with a private IP address or a .local name. Use https for this one.';
  return undefined;
}

function readUrl(text: string, context: z.RefinementCtx): URL {
  const url = /^https?:?\/(?!\/)|^https?\/\//i.test(text) ? undefined : parseUrl(text);
  const problem = url ? findUrlProblem(url) : "This isn't a valid address.";
  if (problem) context.addIssue(problem);
  return url ?? z.NEVER;
}

/** A self-hosted server's address as typed, to a base URL without a trailing slash. */
export const BASE_URL_SCHEMA = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Cf}]/gu, ''))
  .min(1, "Enter the server's address.")
  .overwrite((text) => {
    const isHostOnly = /^([^:/]+|\[[^\]]+\])\/*$/.test(text);
    const url = isHostOnly ? parseUrl(text) : undefined;
    return url?.protocol === 'http:' ? `${url.origin}:${OLLAMA_PORT}` : text;
  })
  .transform(readUrl)
  .transform(
    ({ origin, pathname }) =>
      origin + pathname.replace(/\/+$/, '').replace(ENDPOINT_PATH_PATTERN, ''),
  );

/** A file's address as typed, to an absolute URL. */
export const DOWNLOAD_URL_SCHEMA = z
  .string()
  .trim()
  .min(1, 'Enter the address of a GGUF file.')
  .transform(readUrl)
  .transform((url) => url.href);
