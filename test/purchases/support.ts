import { createTestCore } from '../support/createTestCore';

/** Starts an app with no purchase, three days past its introduction. */
export async function createReadOnlyApp() {
  const app = await createTestCore({ now: '2027-01-04', isPurchased: false });
  await app.setTime('2027-01-10T12:00');
  const { billing, purchaseVerifier } = app.services;
  return {
    app,
    billing,
    verifier: purchaseVerifier,
    finishPurchase: jest.spyOn(billing, 'finishPurchase'),
    getStatus: () => app.getState().purchases.status,
  };
}

/** As `createReadOnlyApp`, with a purchase verified on 10 January at 12:00. */
export async function createPurchasedApp(productType) {
  const context = await createReadOnlyApp();
  await context.app.core.purchases.purchaseProduct(productType);
  return context;
}
