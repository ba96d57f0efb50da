import { sql } from 'kysely';
import { unavailable } from '../../../../domain/errors.js';

const open = (summary) => ({ config: { public: true }, schema: { summary } });

export function serveHealth(app, { db, realtime }) {
    app.get('/health', open('Whether the process is up'), () => ({ status: 'ok' }));

    app.get('/ready', open('Whether its database and Redis answer'), async () => {
        await sql`select 1`.execute(db).catch(() => {
            throw unavailable('The database does not answer');
        });
        if (!realtime.isReady()) throw unavailable('Redis does not answer');
        return { status: 'ok' };
    });
}
