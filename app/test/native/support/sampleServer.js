// Run by Node, not Jest: the real server with a company that has one of everything. It tells its
// parent where to find them, and stops when the parent lets go.
import { fillSampleCompany } from '../../../../server/test/support/sampleCompany.js';
import { startTestServer } from '../../../../server/test/support/server.js';

const server = await startTestServer();
process.on('disconnect', server.stop);

const { people, samples } = await fillSampleCompany(server);
// Or it would ring over whichever screen a test opens.
const live = await people.at(-1).connect();
await live.ask('call:leave', { callId: samples['GET /calls/:id'].params.id });
live.socket.close();

const [admin, manager, member] = people.map(({ id, credentials, accessToken }) => ({
    id,
    credentials,
    accessToken,
}));
const ids = Object.entries(samples).map(([route, { params }]) => [route, params?.id]);
process.send({ url: server.url, admin, manager, member, ids: Object.fromEntries(ids) });
