const DOMAIN = '(?:[\\p{L}\\p{M}\\p{N}_-]+\\.)+\\p{L}[\\p{L}\\p{M}\\p{N}-]+';
const OCTET = '(?:25[0-5]|2[0-4]\\d|1?\\d?\\d)';
export const IPV4_ADDRESS = `${OCTET}(?:\\.${OCTET}){3}`;
// No user info: "https://bank.example@evil.example" would hide its real host.
const WEB_LINK = new RegExp(
  `^(?:(https?)://)?((?:${DOMAIN}|${IPV4_ADDRESS})(?::\\d{1,5})?)(?:([/?#].*)|[.,])?$`,
  'iu',
);
const EMAIL_LINK = new RegExp(
  `^(?:mailto:)?([\\p{L}\\p{N}._%+'&=-]+)@(${DOMAIN})(?:\\?.*|[.,])?$`,
  'iu',
);
const IPV4_HOST = new RegExp(`^${IPV4_ADDRESS}(?::|$)`);
const FULL_WIDTH_DOT = '\uff0e';

/** A printed IP address is usually a router's, which has no valid certificate. */
function getDefaultScheme(host: string): string {
  return IPV4_HOST.test(host) ? 'http' : 'https';
}

/** Like `encodeURI`, but leaves existing percent escapes as they are. */
function encodeUrlPart(text: string): string {
  return encodeURI(text).replace(/%25([\da-f]{2})/gi, '%$1');
}

/**
 * Returns an encoded http, https or mailto URL for a link as it is printed, or null for anything
 * else. Header fields of a mailto link are dropped.
 */
export function buildLinkUrl(link: string): string | null {
  // NFKC could change a path, so it applies only to a link that is printed in full-width forms.
  const normalizedLink = link.includes(FULL_WIDTH_DOT) ? link.normalize('NFKC') : link;
  const webMatch = WEB_LINK.exec(normalizedLink);
  if (webMatch) {
    const [, scheme, host, path = ''] = webMatch;
    return encodeUrlPart(`${scheme ?? getDefaultScheme(host)}://${host}`.toLowerCase() + path);
  }
  const emailMatch = EMAIL_LINK.exec(normalizedLink);
  if (emailMatch) {
    const [, localPart, domain] = emailMatch;
    return `mailto:${encodeURIComponent(localPart)}@${encodeURIComponent(domain.toLowerCase())}`;
  }
  return null;
}
