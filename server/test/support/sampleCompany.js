import { importFolder } from '../../src/infra/modules.js';

export const SECRET = 'zxconfidential';

export function listRoutes({ routeTable }) {
    const table = routeTable.flatMap((route) =>
        [route.method]
            .flat()
            .map((method) => ({ ...route, method, name: `${method} ${route.url}` })),
    );
    const isAddedForGet = ({ method, url }) =>
        method === 'HEAD' && table.some(({ name }) => name === `GET ${url}`);
    return table.filter((route) => !isAddedForGet(route));
}

/**
 * Each file in routeSamples adds records whose text holds SECRET to one company, and returns a
 * valid `{params, query, body, headers}` that names those records for each of its routes.
 */
export async function fillSampleCompany(server) {
    const { admin, hire } = await server.company({ name: SECRET });
    const manager = await hire({ fullName: SECRET, role: 'manager' });
    const member = await hire({ fullName: SECRET, managerId: manager.id });
    const samples = {};
    for (const [, file] of await importFolder(new URL('../routeSamples/', import.meta.url))) {
        Object.assign(samples, await file.default({ server, admin, manager, member, SECRET }));
    }
    return { people: [admin, manager, member], samples, routes: listRoutes(server.app) };
}
