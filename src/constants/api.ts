export const VERIFY_PURCHASE_PATH = '/purchases/verify';
export const VERIFY_PURCHASE_TIMEOUT_MS = 10_000;
