/** Lengths are in code points. */
export const MAX_TAB_NAME_LENGTH = 40;
export const MAX_PAGE_TITLE_LENGTH = 120;
export const MAX_ATTACHMENT_NAME_LENGTH = 255;
export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_SKETCH_LABEL_LENGTH = 200;

export const MAX_RECUR_INTERVAL = 99;

/** The UTF-8 size of `bodyJson`. */
export const MAX_BODY_MEGABYTES = 5;
export const MAX_BODY_BYTES = MAX_BODY_MEGABYTES * 1024 * 1024;
/** The readers of a body recurse, so their stack depth needs a bound. */
export const MAX_LIST_DEPTH = 20;

/** The server applies one limit to `bodyJson`, a task's `notes` and `strokesJson`. */
export const MAX_TASK_NOTES_BYTES = MAX_BODY_BYTES;
export const MAX_STROKES_BYTES = MAX_BODY_BYTES;
/** The canvas holds every photo of a sketch in memory. */
export const MAX_SKETCH_PHOTO_COUNT = 10;

export const MAX_ATTACHMENT_MEGABYTES = 100;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
