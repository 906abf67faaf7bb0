import { createHash } from 'node:crypto';
import { secureHeaders } from 'hono/secure-headers';

export const securityHeaders = secureHeaders({
  // The proxy that holds the certificate sends this, for the hosts that it knows to be HTTPS only.
  strictTransportSecurity: false,
  // Browsers ignore these two on plain HTTP and warn about it, as on a home network.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xFrameOptions: 'DENY',
  permissionsPolicy: { camera: [], microphone: [], geolocation: ['self'] },
});

/** Lets a page run this server's scripts and its own inline ones, and no other: the token is within their reach. */
export function contentSecurityPolicy(html: string): string {
  const inline = [...html.matchAll(/<script\b[^>]*>([\s\S]*?)<\/script>/g)]
    .flatMap(([, code]) => (code ? [code] : []))
    .map((code) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`);
  return [
    ["script-src 'self'", ...inline].join(' '),
    "object-src 'none'",
    "base-uri 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
