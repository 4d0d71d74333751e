import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule } from '../app.module.js';
import { apiErrorBodySchema } from '../errors/errors.schemas.js';
import { pushMessageSchema } from '../push/push.schemas.js';
import { clientEventsSchema, serverEventsSchema } from '../realtime/realtime-events.schemas.js';

const COMPONENT_PREFIX = '#/components/schemas/';

type ComponentSchemas = NonNullable<OpenAPIObject['components']>['schemas'];

/** Returns the components that no route refers to, with every named schema that they contain. */
function getSocketComponents(): ComponentSchemas {
  const { definitions } = z.toJSONSchema(
    z.tuple([clientEventsSchema, serverEventsSchema, apiErrorBodySchema, pushMessageSchema]),
    {
      target: 'openapi-3.0',
      io: 'input',
    },
  );
  return JSON.parse(
    JSON.stringify(definitions).replaceAll('#/definitions/', COMPONENT_PREFIX),
  ) as ComponentSchemas;
}

/** Describes the REST routes and socket events. Preview mode instantiates no provider. */
export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  const appModule = AppModule.register(() => {
    throw new Error('dependencies were requested in preview mode');
  });
  const app = await NestFactory.create(appModule, { preview: true, abortOnError: false, logger: ['error'] });
  const description = new DocumentBuilder()
    .setTitle('Sotto')
    .setDescription('The components ClientEvents and ServerEvents describe the Socket.IO events.')
    .setVersion('1')
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .addGlobalResponse({
      status: 'default',
      description: 'Error',
      schema: { $ref: `${COMPONENT_PREFIX}ApiErrorBody` },
    })
    .build();
  const document = SwaggerModule.createDocument(app, description, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  const schemas = Object.entries({ ...getSocketComponents(), ...document.components?.schemas });
  schemas.sort(([left], [right]) => left.localeCompare(right, 'en'));
  return { ...document, components: { ...document.components, schemas: Object.fromEntries(schemas) } };
}
