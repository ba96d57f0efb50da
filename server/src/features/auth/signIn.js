import { accountDisabled, Refusal } from '../../../../domain/errors.js';
import { locked } from '../../infra/database/dialect.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { isRightPassword } from './passwords.js';
import { startSession } from './sessions.js';
import { selectUsers, toUser } from './users.js';

const wrongCredentials = () => new Refusal(401, 'WRONG_CREDENTIALS', 'Wrong username or password');

export async function signIn({ db }, { companyCode, username, password, deviceName }) {
    const found = await db
        .selectFrom('users')
        .innerJoin('companies', 'companies.id', 'users.companyId')
        .select(['users.id', 'passwordHash'])
        .where('code', '=', companyCode)
        .where('username', '=', username)
        .executeTakeFirst();
    const account = found ?? { id: `${companyCode}/${username}` };
    if (!(await isRightPassword(db, account, password))) throw wrongCredentials();

    return inTransaction(db, async (tx) => {
        // Read again, since an admin may have reset or disabled it while the hash was checked.
        const query = selectUsers(tx)
            .select('mustChangePassword')
            .where((eb) => eb.and(account));
        const user = await locked(tx, query).executeTakeFirst();
        if (!user) throw wrongCredentials();
        if (!user.active) throw accountDisabled();
        return { ...(await startSession(tx, user.id, deviceName)), user: toUser(user) };
    });
}
