import { millisecondsInDay } from 'date-fns/constants';

export const PAST_DATE = new Date(Date.now() - millisecondsInDay);
export const FUTURE_DATE = new Date(Date.now() + millisecondsInDay);

export const ACTIVE_SUBSCRIPTION = {
  active: true,
  productType: 'weekly',
  expiresAt: FUTURE_DATE.toISOString(),
};
