import { z } from 'zod';
import { errorReplySchema, routes, type Route } from '@/lib/contract';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io });
  return described;
}

const asJson = (schema: object): object => ({ 'application/json': { schema } });

function parameters(place: 'path' | 'query', object?: z.ZodObject): object[] {
  return Object.entries(object?.shape ?? {}).map(([name, schema]) => ({
    name,
    in: place,
    required: !schema.safeParse(undefined).success,
    schema: jsonSchema(schema, 'input'),
  }));
}

function operation(operationId: string, route: Route): object {
  return {
    operationId,
    summary: route.summary,
    security: route.access === 'user' ? [{ bearer: [] }] : [],
    parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
    requestBody: route.body && { required: true, content: asJson(jsonSchema(route.body, 'input')) },
    responses: {
      200: { description: 'Success', content: asJson(jsonSchema(route.reply, 'output')) },
      default: { description: 'Refusal or failure', content: asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

/** The OpenAPI description, generated from the contract's schemas. */
export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(
      name,
      route,
    );
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Hindu Panchang Devotional', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: jsonSchema(errorReplySchema, 'output') },
    },
  };
}
