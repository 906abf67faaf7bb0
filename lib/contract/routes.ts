import type { z } from 'zod';
import { accountRoutes } from './account-routes';
import { contentRoutes } from './content-routes';
import { practiceRoutes } from './practice-routes';

/** The whole API. The server's handlers, its OpenAPI description and the app's calls all come from this. */
export const routes = { ...accountRoutes, ...practiceRoutes, ...contentRoutes };

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export const ROUTE_NAMES = Object.keys(routes) as RouteName[];

export type BodyOf<Name extends RouteName> = Routes[Name] extends { body: infer Body }
  ? z.input<Body>
  : undefined;
export type ReplyOf<Name extends RouteName> = z.output<Routes[Name]['reply']>;
