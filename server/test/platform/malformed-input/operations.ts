import { readFile } from 'node:fs/promises';

export interface Schema {
  $ref?: string;
  type?: string;
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  allOf?: Schema[];
  anyOf?: Schema[];
  oneOf?: Schema[];
}

interface RouteOperation {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation {
  /** Such as "POST /calls" or "message:send". */
  name: string;
  /** An object with the properties `pathParameters`, `queryParameters` and `content`. */
  inputSchema: Schema;
  contentType?: string;
}

const document: {
  paths: Record<string, Record<string, RouteOperation>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(await readFile(new URL('../../../openapi.json', import.meta.url), 'utf8'));

export function resolveSchema(schema: Schema = {}): Schema {
  const target = schema.allOf?.[0] ?? document.components.schemas[schema.$ref?.split('/').at(-1) ?? ''];
  return target ? resolveSchema(target) : schema;
}

function createObjectSchema(properties: Record<string, Schema>, required = Object.keys(properties)): Schema {
  return { type: 'object', properties, required };
}

function getParametersSchema({ parameters = [] }: RouteOperation, location: string) {
  const selected = parameters.filter((parameter) => parameter.in === location);
  return createObjectSchema(
    Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    selected.filter(({ required }) => required).map(({ name }) => name),
  );
}

function toOperation(name: string, route: RouteOperation): Operation {
  const [contentType, body] = Object.entries(route.requestBody?.content ?? {})[0] ?? [];
  const inputSchema = createObjectSchema({
    pathParameters: getParametersSchema(route, 'path'),
    queryParameters: getParametersSchema(route, 'query'),
    ...(body && { content: body.schema }),
  });
  return { name, inputSchema, contentType };
}

export const ROUTES = Object.entries(document.paths).flatMap(([path, routes]) =>
  Object.entries(routes).map(([method, route]) => toOperation(`${method.toUpperCase()} ${path}`, route)),
);

export const CLIENT_EVENTS = Object.entries(document.components.schemas.ClientEvents?.properties ?? {}).map(
  ([name, event]): Operation => ({
    name,
    inputSchema: createObjectSchema({ content: resolveSchema(resolveSchema(event).properties?.payload) }),
  }),
);
