const EURO_REGIONS =
  'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

const CURRENCY_BY_REGION: Record<string, string> = {
  US: 'USD',
  CA: 'CAD',
  AU: 'AUD',
  NZ: 'NZD',
  ...Object.fromEntries(EURO_REGIONS.map(region => [region, 'EUR'])),
};

/** Returns the region subtag of a BCP 47 `locale`, or "GB" if it has none. */
export function getRegion(locale: string): string {
  return /-([A-Z]{2})(?:-|$)/.exec(locale)?.[1] ?? 'GB';
}

/** Returns the ISO 4217 currency of `locale`, or "GBP" for other regions. */
export function getDefaultCurrency(locale: string): string {
  return CURRENCY_BY_REGION[getRegion(locale)] ?? 'GBP';
}
