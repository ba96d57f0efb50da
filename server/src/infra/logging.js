import pino from 'pino';

export function createLogger({ LOG_LEVEL }) {
    return pino({
        level: LOG_LEVEL,
        serializers: {
            // The route's pattern only: a query string holds what people searched for.
            req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
            // Database errors carry the offending row in their other properties.
            err: ({ name, message, code, stack }) => ({ name, message, code, stack }),
        },
    });
}
