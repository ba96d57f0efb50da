import { COMPANY_TOP } from '../../../../domain/documents.js';
import { forbidden, invalid } from '../../../../domain/errors.js';
import { newId } from '../../infra/ids.js';
import { toEveryone, toPerson } from './access.js';
import { requireItem, traceItem } from './records.js';
import { changeTree, insertItems, putGrant } from './tree.js';

// Each place hangs from one row, found by its anchor. The tops of My files and Company are of the
// kind 'top' and never shown; a group's top is its folder.

export const homeAnchor = (userId) => `home:${userId}`;
export const companyAnchor = (companyId) => `company:${companyId}`;
export const groupAnchor = (conversationId) => `group:${conversationId}`;

export const isCompanyTop = (item) => item?.anchor?.startsWith('company:') ?? false;

export async function findAnchored(db, anchor) {
    const top = db.selectFrom('documents').select('id').where('anchor', '=', anchor);
    return (await top.executeTakeFirst())?.id;
}

/** Returns the id of the row at an anchor, making it with its fixed grants on first use. */
export async function ensureAnchored(db, creator, { anchor, kind = 'top', name = '' }, grants) {
    const make = async (tx) => {
        const id = newId();
        await insertItems(tx, creator, [], [{ id, kind, name, anchor }]);
        for (const grant of grants) await putGrant(tx, id, { ...grant, isFixed: true });
        return id;
    };
    const findOrMake = async (tx) => (await findAnchored(tx, anchor)) ?? make(tx);
    return (await findAnchored(db, anchor)) ?? changeTree(db, creator.companyId, findOrMake);
}

export async function homeOf(db, person) {
    const owning = { grantee: toPerson(person.id), role: 'owner' };
    const id = await ensureAnchored(db, person, { anchor: homeAnchor(person.id) }, [owning]);
    return traceItem(db, person, id);
}

/** What a folder at the top of Company starts with. Its owner may revoke the second. */
export const companyFolderGrants = (owner) => [
    { grantee: toPerson(owner.id), role: 'owner', isFixed: true },
    { grantee: toEveryone(owner.companyId), role: 'viewer' },
];

/** The folder or top that an input names, refused unless the actor may put this kind there. */
export async function requireDestination(db, actor, folderId, kind) {
    if (!folderId) return homeOf(db, actor);
    if (folderId !== COMPANY_TOP) return requireItem(db, actor, 'folder', folderId, 'editor');

    if (kind === 'file') throw invalid('Choose a folder inside Company', 'folderId');
    if (actor.role === 'employee') {
        throw forbidden('Only a manager or an admin can add a folder to Company');
    }
    const id = await ensureAnchored(db, actor, { anchor: companyAnchor(actor.companyId) }, []);
    return traceItem(db, actor, id);
}
