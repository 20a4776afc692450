const KIB = 1024;
const MIB = 1024 * KIB;

export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const MAX_RECORDS_PER_CALL = 500;
export const MAX_RECORD_BYTES = 256 * KIB;
export const MAX_PUSH_BYTES = 16 * MIB;
export const MAX_UPLOAD_BYTES = 25 * MIB;

/** A push or a pull stops short of its 500 records at about this size, to end in time on a weak signal. */
export const PUSH_PAGE_BYTES = 256 * KIB;
export const PULL_PAGE_BYTES = MIB;

export const CALL_TIMEOUT_MS = 15_000;
/** A photo is too large to cross a weak signal in the time that records get. */
export const PHOTO_TIMEOUT_MS = 120_000;
