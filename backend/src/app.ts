import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import {MAX_JSON_BODY_BYTES} from '@moonwake/contracts/limits';
import {fastify, LogController, type FastifyBaseLogger} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import type {Dependencies} from './dependencies';
import {registerAuthentication} from './routes/authentication';
import {handleError, handleUnknownRoute} from './routes/errorHandler';
import {registerRoutes} from './routes/registerRoutes';
import type {App} from './routes/types';

/** Long enough to receive the largest upload over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 600_000;

/** `registerExtensions` adds hooks and routes that run before authentication. */
export async function createApp(
  dependencies: Dependencies,
  registerExtensions?: (app: App) => Promise<void>,
): Promise<App> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    loggerInstance,
    // The default request log has the URL, whose query can hold user text.
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: dependencies.config.TRUSTED_PROXIES ?? false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onResponse', async (request, reply) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  });

  await app.register(helmet);
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      info: {title: 'Moonwake API', version: '1.0.0'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
      security: [{bearer: []}],
    },
    transform: jsonSchemaTransform,
  });

  await registerExtensions?.(app);

  await app.register((scope: App, _options, done) => {
    registerAuthentication(scope, dependencies);
    registerRoutes(scope, dependencies);
    done();
  });
  return app;
}
