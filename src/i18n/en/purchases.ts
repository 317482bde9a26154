export const purchases = {
  unlock: 'Unlock Coatpeg',
  restore: 'Restore purchases',
  unlocked: 'Coatpeg is unlocked. Thank you!',
  status: {
    introduction: 'Your free days',
    weekly: 'Weekly subscription',
    lifetime: 'One-off unlock',
    introductionEnded: 'Your free days have ended',
    purchaseEnded: 'Your paid access has ended',
    unverified: 'Your purchase needs checking',
  },
  readOnly: {
    explanation:
      'Your list is safe. You can still read it, tick things off and send it.',
    banner: '{{status}}. You can still read and tick off your list.',
    unlock: 'Unlock',
    check: 'Check',
  },
  paywall: {
    benefit:
      'Unlock Coatpeg to keep adding letters and jobs for all your children.',
    plans: 'Ways to pay',
    weekly: {
      price: '{{price}} a week',
      detail: 'Cancel whenever you like',
      action: 'Subscribe for {{price}} a week',
    },
    lifetime: {
      price: '{{price}} once',
      detail: 'Yours to keep, with nothing more to pay',
      action: 'Buy for {{price}}',
    },
    renewal:
      'The subscription renews automatically at {{price}} a week, charged to your {{store}} account, until you cancel it there at least 24 hours before it renews.',
    pricesFailed:
      'Prices couldn’t be loaded. Check your connection and try again.',
    unverified:
      'There’s no need to pay again. Coatpeg will keep trying, and unlock as soon as it can confirm your purchase online.',
    termsLink: 'Terms',
    privacyLink: 'Privacy',
  },
  check: 'Check my purchase',
  storeNames: { ios: 'App Store', android: 'Google Play' },
  outcomes: {
    verified: 'Your purchase has been restored.',
    pending:
      'Your payment is waiting for approval. Coatpeg will unlock as soon as it goes through.',
    unverified:
      'Your purchase couldn’t be confirmed yet. Check your connection and try again.',
    refused:
      'The store says that purchase isn’t active. It may have ended or been refunded.',
    noPurchases:
      'No purchases were found. Check that you’re signed in to the store account you paid with.',
    purchaseFailed:
      'The purchase didn’t go through. Check your connection and try again.',
    storeUnavailable:
      'The store couldn’t be reached. Check your connection and try again.',
  },
  settings: {
    title: 'Subscription',
    freeUntil: 'Everything is free until {{time}} on {{date}}.',
    paidUntil: 'Active until {{date}}, then renews unless you’ve cancelled',
    active: 'Active',
    manage: 'Manage subscription',
  },
  terms: {
    title: 'Terms of use',
    sections: {
      licence: {
        title: 'Using Coatpeg',
        body: 'You may use Coatpeg for your own household. The terms of the store you downloaded it from also apply.',
      },
      introduction: {
        title: 'The free days',
        body: 'Everything is free for {{introductionDays}} days from when you first open the app. You aren’t charged when they end. Without a purchase you can then read, tick off and send your list, but not add to it or change it. Nothing is deleted.',
      },
      weekly: {
        title: 'Weekly subscription',
        body: 'Your {{store}} account is charged when you subscribe and again each week, at the price shown before you buy. To stop, cancel in that account at least 24 hours before the next renewal. You keep access for the week you’ve paid for. Deleting the app doesn’t cancel a subscription.',
      },
      lifetime: {
        title: 'One-off unlock',
        body: 'One payment unlocks Coatpeg for your {{store}} account, and nothing renews. On a new phone, choose Restore purchases. That brings back the purchase, but not your list.',
      },
      verification: {
        title: 'Checks and refunds',
        body: 'Coatpeg confirms your purchase online, and works for {{cacheDays}} days without a connection before it needs to check again. Payments and refunds are handled by the store. A refunded purchase no longer unlocks the app.',
      },
      accuracy: {
        title: 'Check what it finds',
        body: 'Coatpeg can misread a letter or miss something in it, and your phone can delay a reminder. The school’s own letter has the final word. Nothing here affects your legal rights as a consumer.',
      },
    },
  },
} as const;
