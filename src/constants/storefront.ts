import { Platform } from 'react-native';
import { APP_ID, PRODUCT_IDS } from './products';

const STOREFRONTS = {
  ios: {
    nameKey: 'purchases.storeNames.ios',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    nameKey: 'purchases.storeNames.android',
    subscriptionsUrl: `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_IDS.weekly}&package=${APP_ID}`,
  },
} as const;

export const STOREFRONT =
  Platform.OS === 'android' ? STOREFRONTS.android : STOREFRONTS.ios;
