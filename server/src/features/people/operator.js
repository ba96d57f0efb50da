import { invalid } from '../../../../domain/errors.js';

const asStored = (typed) => typed.trim().toLowerCase().normalize();

/** Who a command acts as: an admin's rights, and no person's name in the audit log. */
export const operatorOf = (companyId) => ({ id: null, companyId, role: 'admin' });

export async function operatorFor(db, companyCode) {
    const query = db.selectFrom('companies').select('id').where('code', '=', asStored(companyCode));
    const company = await query.executeTakeFirst();
    if (!company) throw invalid(`no company has the code "${companyCode}"`);
    return operatorOf(company.id);
}

/** The account that a command names, as an actor with its `active` flag. */
export async function accountNamed(db, { companyId }, username) {
    const account = await db
        .selectFrom('users')
        .select(['id', 'companyId', 'role', 'active'])
        .where((eb) => eb.and({ companyId, username: asStored(username) }))
        .executeTakeFirst();
    if (!account) throw invalid(`nobody in this company has the username "${username}"`);
    return account;
}
