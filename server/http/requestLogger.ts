import {randomUUID} from 'node:crypto';
import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

interface Timing {
  responseTime: number;
}

/**
 * Holds the route's pattern only: the URL, headers and address are personal
 * data.
 */
function describeRequest(
  request: Request,
  response: Response,
  {responseTime}: Timing,
): object {
  return {
    method: request.method,
    route: (request.route as {path: string} | undefined)?.path,
    status: response.statusCode,
    durationMs: responseTime,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: {reqId: 'requestId'},
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, timing: Timing) =>
      describeRequest(request, response, timing),
  });
}
