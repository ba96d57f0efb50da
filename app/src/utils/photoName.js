import { format } from 'date-fns/format';

/** For a photo that has no name. `at` is its place, from 0, among several picked at once. */
export const photoName = ({ extension = 'jpg', at = 0 } = {}) =>
    `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}${at ? ` (${at + 1})` : ''}.${extension}`;
