import { getRegion } from '../../utils/locale';
import type { Spec } from './specs/NativeLocale';

/** Present when the phone's region differs from that of its language. */
const REGION_OVERRIDE = /[@;-]rg[=-]([a-z]{2})/i;

/** Returns the phone's language and region as a BCP 47 tag. */
export function getPhoneLocale(
  nativeLocale: Pick<Spec, 'getIdentifier'>,
): string {
  const identifier = nativeLocale.getIdentifier();
  const tag = identifier.replace(/[_@]/g, '-');
  const [language] = tag.split('-');
  const region = REGION_OVERRIDE.exec(identifier)?.[1] ?? getRegion(tag);
  return `${language}-${region.toUpperCase()}`;
}
