export { ECLIPSE_KINDS, ECLIPSE_TYPES, eclipseSchema } from './schema';
export type { Eclipse, EclipseType } from './schema';
