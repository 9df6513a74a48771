export const MIN_BODY_LENGTH = 10;
export const MAX_BODY_LENGTH = 5000;
export const MAX_TITLE_LENGTH = 80;
export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 30;
export const MIN_RATING = 1;
export const MAX_RATING = 5;

export const MAX_RECORDING_COUNT = 10;
export const MAX_RECORDING_MS = 300_000;
/** The server's limit, which allows for encoder padding and a late stop. */
export const MAX_ACCEPTED_RECORDING_MS = 305_000;

export const MAX_JSON_BODY_BYTES = 100 * 1024;
export const MAX_UPLOAD_BYTES = 12 * 1024 * 1024;

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
