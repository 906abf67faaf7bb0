import type { z } from 'zod';
import type { ReplyOf, RouteName, Routes } from '@/lib/contract';
import type { Caller } from '../services/account/sign-in';
import type { UncheckedBatch } from '../services/recitations';
import type { Services } from '../services/services';

type Parsed<Name extends RouteName, Part extends string> =
  Routes[Name] extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

/** A request once it is authenticated and validated. */
export interface Call<Name extends RouteName> {
  /** From the token, and from nowhere else. */
  caller: Routes[Name]['access'] extends 'user' ? Caller : null;
  address: string;
  params: Parsed<Name, 'params'>;
  query: Parsed<Name, 'query'>;
  body: Name extends 'postRecitations' ? UncheckedBatch : Parsed<Name, 'body'>;
}

export type Handlers = {
  [Name in RouteName]: (services: Services, call: Call<Name>) => Promise<ReplyOf<Name> | void>;
};
