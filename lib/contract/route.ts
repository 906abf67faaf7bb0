import type { z } from 'zod';

export interface Route {
  method: 'GET' | 'POST' | 'PUT';
  /** A `:name` segment is filled from `params`. */
  path: string;
  /** A `user` route needs the bearer token, and reaches only that user's rows. */
  access: 'public' | 'user';
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Every success is a 200 with this JSON. */
  reply: z.ZodType;
}

/** The path to request. A value that the path has no segment for goes in the query. */
export function pathOf(route: Route, values: Record<string, string | number | boolean> = {}): string {
  let path = route.path;
  const query: string[] = [];
  for (const [name, value] of Object.entries(values)) {
    const encoded = encodeURIComponent(value);
    if (path.includes(`:${name}`)) path = path.replace(`:${name}`, encoded);
    else query.push(`${name}=${encoded}`);
  }
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}
