import { z } from 'zod';
import { id, pageQuery, queuedWriteFields } from './fields.js';
import { fileName, onClash, uploadFields, versionNumber } from './files.js';
import { MAX_NAME_LENGTH } from './limits.js';
import { foldText } from './text.js';

export const NAME_TAKEN = 'NAME_TAKEN';
export const STALE_VERSION = 'STALE_VERSION';
export const KEPT = 'KEPT';

export const TRASH_DAYS = 30;
/** Stands for the top of Company wherever a folder's id is asked for. */
export const COMPANY_TOP = 'company';
export const MAX_CHECKED_IDS = 500;

/** From the weakest to the strongest. */
export const ROLES = ['viewer', 'editor', 'owner'];
export const hasRole = (role, needed) => ROLES.indexOf(role) >= ROLES.indexOf(needed);

/** Two names clash when their keys are equal. Accents tell names apart; case does not. */
export const nameKey = (name) => name.toLowerCase().replace(/ς/g, 'σ').normalize('NFC');

const NUMBER_WIDTH = 16;

/** Orders names as people do: without case or accents, and "2" before "10". */
export function sortKey(name) {
    const key = foldText(name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
    return [...key].slice(0, MAX_NAME_LENGTH).join('');
}

/** "Plan.pdf" becomes "Plan (2).pdf", shortened if the number would pass the limit on length. */
export function numberedName(name, number, kind = 'file') {
    const extension = (kind === 'file' && /.((\.tar)?\.[a-z0-9]{1,10})$/i.exec(name)?.[1]) || '';
    const stem = name.slice(0, name.length - extension.length).replace(/ \(\d{1,2}\)$/, '');
    const ending = ` (${number})${extension}`;
    return [...stem].slice(0, MAX_NAME_LENGTH - ending.length).join('') + ending;
}

export const newFolder = z.object({
    name: fileName,
    parentId: id.nullish(),
    onClash: onClash.optional(),
    ...queuedWriteFields,
});

/** A file names the folder that holds it `folderId`, and a folder names it `parentId`. */
export const PARENT_FIELD = { file: 'folderId', folder: 'parentId' };

export const placementOf = (kind) =>
    z.object({
        name: fileName.optional(),
        [PARENT_FIELD[kind]]: id.nullish(),
        onClash: onClash.optional(),
        ...queuedWriteFields,
    });

export const newGrant = z
    .object({
        role: z.enum(['viewer', 'editor']),
        userId: id.nullish(),
        conversationId: id.nullish(),
        everyone: z.boolean().optional(),
    })
    .refine(
        (grant) =>
            [grant.userId, grant.conversationId, grant.everyone].filter(Boolean).length === 1,
        { error: 'Share with one person, one group or everyone', path: ['userId'] },
    );

export const newVersion = z.object({ ...uploadFields, baseVersion: versionNumber });

export const sortedPageQuery = pageQuery.extend({
    sort: z.enum(['name', 'updatedAt', 'size']).default('name'),
    direction: z.enum(['asc', 'desc']).default('asc'),
});

export const listingQuery = sortedPageQuery.extend({
    place: z
        .enum(['mine', 'shared', 'company', 'groups', 'recent', 'starred', 'trash'])
        .default('mine'),
    folderId: id.optional(),
    kind: z.enum(['file', 'folder']).optional(),
});
