import express, {type Express} from 'express';
import helmet from 'helmet';
import {checkHealth} from '../health/service';
import {ApiError} from './apiError';
import {handleError} from './errorHandler';
import {createRequestLogger} from './requestLogger';
import type {ApiContext} from './route';
import {createRouter} from './router';
import {ROUTES} from './routes';
import {isTransportAllowed, type Transport} from './transport';

export function createExpressApp(
  context: ApiContext,
  transport: Transport,
): Express {
  const app = express();
  app.set('trust proxy', transport.trustedProxyCount ?? false);
  app.disable('etag');
  app.use(createRequestLogger(context.logger), helmet());
  app.use((request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    if (!isTransportAllowed(request, transport) && request.path !== '/health') {
      throw new ApiError('tls_required', 'The request must use HTTPS');
    }
    next();
  });
  app.get('/health', async (_request, response) => {
    await checkHealth(context);
    response.json({status: 'ok'});
  });
  app.use(createRouter(context, ROUTES));
  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(handleError);
  return app;
}
