import { dayFive } from './drill/day-five';
import { dayFour } from './drill/day-four';
import { dayOne } from './drill/day-one';
import { dayThree } from './drill/day-three';
import { dayTwo } from './drill/day-two';
import { Installation } from './drill/installation';
import { Town } from './drill/town';
import { test as base } from './support/fixtures';

const DAYS = [dayOne, dayTwo, dayThree, dayFour, dayFive];

const test = base.extend<{ server: Installation }>({
  // oxlint-disable-next-line no-empty-pattern
  async server({}, provide) {
    const installation = await Installation.create();
    await provide(installation);
    await installation.remove();
  },
});

test('five days of a flood, from an empty server to the export', async ({ server, open }) => {
  test.setTimeout(900_000);
  const town = new Town(server, open);
  for (const [index, scenes] of DAYS.entries()) {
    for (const [title, play] of Object.entries(scenes)) {
      await test.step(`Day ${index + 1}: ${title}`, () => play(town));
      await town.putDevicesAway();
    }
  }
  console.table(town.taps);
});
