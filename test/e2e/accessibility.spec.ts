import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/preview';
import { WALKTHROUGHS } from './support/walkthroughs';

const FAILING_IMPACTS = ['serious', 'critical'];

// Contrast is measured on final colours, not part-way through a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function findSeriousViolations(preview) {
  await preview.waitUntilIdle();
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
          // Polls, because a sheet that is opening or closing is not yet modal.
          await expect
            .poll(() => findSeriousViolations(preview), { message: stateName })
            .toEqual([]);
        });
      });
    }
  });
}
