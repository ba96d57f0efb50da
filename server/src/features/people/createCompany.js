import { conflict } from '../../../../domain/errors.js';
import { inTransaction } from '../../infra/database/transaction.js';
import { newId, now } from '../../infra/ids.js';
import { hashPassword } from '../auth/passwords.js';
import { insertAccount } from './accounts.js';
import { operatorOf } from './operator.js';

export async function createCompany(context, { code, name, timezone, admin, password }) {
    const passwordHash = await hashPassword(password);
    return inTransaction(context.db, async (tx) => {
        const company = await tx
            .insertInto('companies')
            .values({ id: newId(), code, name, timezone, settings: '{}', createdAt: now() })
            .onConflict((clash) => clash.doNothing())
            .returning('id')
            .executeTakeFirst();
        if (!company) throw conflict(`A company with the code "${code}" already exists`);
        return insertAccount(context, tx, operatorOf(company.id), {
            username: admin,
            fullName: admin,
            role: 'admin',
            passwordHash,
            mustChangePassword: false,
        });
    });
}
