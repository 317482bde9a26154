import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/preview';
import { WALKTHROUGHS } from './support/walkthroughs';

const FAILING_IMPACTS = ['serious', 'critical'];

// Contrast is measured on final colours, not part-way through a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function findSeriousViolations(preview) {
  await preview.waitUntilIdle();
  // A closed sheet stays mounted until its exit animation ends.
  if ((await preview.sheet.count()) === 0) {
    await expect(preview.app.locator('[role=dialog]')).toHaveCount(0);
  }
  const { violations } = await new AxeBuilder({ page: preview.page })
    .include('#phone')
    // Runs every rule in this page, instead of opening another for each scan.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [name, runWalkthrough] of Object.entries(WALKTHROUGHS)) {
      test(`${name} has no serious axe violation`, async ({ preview }) => {
        await runWalkthrough(preview, async stateName => {
          const violations = await findSeriousViolations(preview);
          expect.soft(violations, stateName).toEqual([]);
        });
      });
    }
  });
}
