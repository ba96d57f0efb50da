import { invalid, notFound } from '../../../../domain/errors.js';
import { isAmong } from '../../infra/database/dialect.js';
import { selectPage } from '../../infra/database/paging.js';
import { selectUsers, toUser } from '../auth/users.js';

const selectColleagues = (db, actor) => selectUsers(db).where('companyId', '=', actor.companyId);

/** The company's people, leavers included: those of `ids`, or else all. */
export async function findColleagues(db, actor, ids) {
    const rows = await selectColleagues(db, actor)
        .$if(Boolean(ids), (query) => query.where(isAmong(db, 'id', ids)))
        .execute();
    return rows.map(toUser);
}

export async function getColleague(db, actor, id) {
    const [user] = await findColleagues(db, actor, [id]);
    if (!user) throw notFound('person');
    return user;
}

/** For people named in a request's `field`: refuses unless each is an active colleague. */
export async function requireActiveColleagues(db, actor, ids, field) {
    const users = await findColleagues(db, actor, ids);
    if (users.length !== new Set(ids).size) throw invalid('Choose from the directory', field);
    const leaver = users.find(({ active }) => !active);
    if (leaver) throw invalid(`${leaver.fullName}'s account is disabled`, field);
    return users;
}

export async function listColleagues({ db }, actor, paging) {
    const page = await selectPage(selectColleagues(db, actor), paging, ['username']);
    return { ...page, items: page.items.map(toUser) };
}
