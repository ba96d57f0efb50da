/** What to tell a person about a file that the server could not read, by its `problem`. */
export const PROBLEM_TEXT = {
    locked: 'This file is locked with a password, so it has no preview. It still downloads.',
    damaged: 'This file looks damaged, so it has no preview. It still downloads.',
    tooComplex: 'This file is too complex to preview. It still downloads.',
};

export const MAX_SCAN_PAGES = 50;
