import { z } from 'zod';

/** An instant on the wire, in UTC, such as `2025-03-14T01:02:03.000Z`. PostgreSQL has no year 0. */
export const instantSchema = z.iso.datetime().refine((text) => text >= '1900' && text < '3000');

/** An id made on the device. Lower case only, so that it comes back exactly as it was sent. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** The id of a text, festival or other content row, such as `hanuman-chalisa`. */
export const slugSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,79}$/);

export const emptySchema = z.object({});
