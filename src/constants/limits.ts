export const MAX_NAME_LENGTH = 40;
export const MAX_SCHOOL_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;

export const MAX_IMPORT_PAGES = 20;
export const MAX_IMPORT_DRAFTS = 40;
export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_CHARACTERS = 500_000;

/** A draft with at least this confidence starts checked. */
export const MIN_CHECKED_CONFIDENCE = 0.5;
