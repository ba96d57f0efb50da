const MB = 1024 * 1024;

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_UPLOAD_BYTES = 50 * MB;
export const MAX_SIGNABLE_BYTES = 25 * MB;
export const MAX_JSON_BYTES = 1 * MB;
export const MAX_NAME_LENGTH = 255;
export const MAX_FOLDER_DEPTH = 32;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
