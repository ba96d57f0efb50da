export const PLACE_LOOKS = {
    mine: { icon: 'folder-home', tone: 'primary' },
    shared: { icon: 'account-multiple', tone: 'blue' },
    groups: { icon: 'account-group', tone: 'violet' },
    company: { icon: 'office-building', tone: 'cyan' },
    recent: { icon: 'history', tone: 'neutral' },
    starred: { icon: 'star', tone: 'warning' },
};

const EMPTY = {
    mine: ['No files yet', 'What you put here is private until you choose to share it.'],
    shared: ['Nothing shared with you', 'Files and folders that colleagues share will show here.'],
    groups: ['No group folders', 'Each group chat that you are in has a folder here.'],
    company: ['No company folders yet', 'Managers and admins make the folders that all can read.'],
    recent: ['Nothing recent', 'Files that you add or open will show here.'],
    starred: ['Nothing starred', 'Choose Star in the menu of a file or folder to find it here.'],
};

export function emptyLook(location) {
    if (!EMPTY[location])
        return { icon: 'folder-open', tone: 'warning', title: 'This folder is empty' };
    const [title, text] = EMPTY[location];
    return { ...PLACE_LOOKS[location], title, text };
}

export const NO_MATCHES = {
    icon: 'file-search-outline',
    title: 'Nothing matches',
    text: 'Try fewer words, or the start of a word.',
};
