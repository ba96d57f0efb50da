import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves /openapi.json, made from the schemas of the routes registered after this. */
export async function serveOpenApi(app) {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Employee Workflow', version: '1' },
            components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
            security: [{ bearer: [] }],
        },
        transform(input) {
            const { schema, url } = jsonSchemaTransform(input);
            return {
                url,
                schema: { ...schema, ...(input.route.config?.public && { security: [] }) },
            };
        },
    });
    app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () =>
        app.swagger(),
    );
}
