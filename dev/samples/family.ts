import { CHILD_COLOURS } from '../../src/constants/theme';
import type { Core } from '../../src/store/core';

export type SampleFamily = Awaited<ReturnType<typeof addSampleFamily>>;

/** Adds three children at two schools and two adults, and ends onboarding. */
export async function addSampleFamily({ family, settings }: Core) {
  await family.ensureSelfAdult('Me');
  const people = {
    sam: await family.addChild({
      name: 'Sam',
      schoolName: 'Oakfield Primary',
      yearGroup: 'Year 4',
      className: 'Badgers',
      colour: CHILD_COLOURS.blue,
    }),
    mia: await family.addChild({
      name: 'Mia',
      schoolName: 'Oakfield Primary',
      yearGroup: 'Year 1',
      className: 'Robins',
      colour: CHILD_COLOURS.pink,
    }),
    theo: await family.addChild({
      name: 'Theo',
      schoolName: 'Thornbury High',
      yearGroup: 'Year 8',
      className: null,
      colour: CHILD_COLOURS.green,
    }),
    alex: await family.addAdult('Alex'),
  };
  await settings.updateSettings({ isOnboardingComplete: true });
  return people;
}
