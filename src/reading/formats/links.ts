/** Longer addresses are click trackers, which would fill a draft's notes. */
const MAX_LINK_LENGTH = 200;

/** Returns the text to add after a link's `label` so that `address` is kept. */
export function getLinkSuffix(label: string, address: string): string {
  const isUseful =
    /^https?:\/\/\S+$/i.test(address) &&
    address.length <= MAX_LINK_LENGTH &&
    label.trim() !== '' &&
    !/\w\.[a-z]{2}/i.test(label);
  return isUseful ? ` (${address})` : '';
}

export function isBareLink(text: string): boolean {
  return /^<?(?:https?:\/\/|www\.)\S+$/i.test(text);
}
