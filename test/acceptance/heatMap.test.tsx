import { screen } from '@testing-library/react-native';
import { buildPastMeasurement } from '@test/fakes/records';
import { getTab, press } from '@test/support/app';
import { buildPain, buildUnits, openDetail, openTrends } from '@test/support/trends';

test('a day of the heat map opens its entries in History', async () => {
  await openTrends([
    buildPain(2),
    buildPain(9, 70),
    buildPastMeasurement({ scaleType: 'energy', value: 5 }, 70),
  ]);
  await openDetail('Pain (0–10)');

  await press('Year', 'radio');
  await press(/^Nov 2026/);
  await press(/^Mon 2 Nov 2026: 9/);

  expect(getTab('History')).toBeSelected();
  expect(screen.getAllByRole('button', { name: /\/ 10/ })).toHaveLength(1);
  expect(screen.getByRole('button', { name: /9 \/ 10/ })).toBeOnTheScreen();
});

describe('a day of a units heat map', () => {
  async function openCoffeeDay() {
    await openTrends([buildUnits(2, 'Coffee'), buildUnits(1, 'coffee'), buildUnits(5, 'Wine')]);
    await openDetail('Coffee');
    await press(/^Today: 3/);
  }

  test('opens only the entries of its label, in any case', async () => {
    await openCoffeeDay();

    expect(screen.getAllByRole('button', { name: /· coffee/i })).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /· Wine/ })).toBeNull();
  });

  test.each([
    ['All', 'radio'],
    ['Today', 'checkbox'],
  ])('shows every label again after a press on the "%s" chip', async (label, role) => {
    await openCoffeeDay();

    await press(label, role);

    expect(screen.getByRole('button', { name: /· Wine/ })).toBeOnTheScreen();
  });
});

test('pressing the History tab ends the filter of a heat map day', async () => {
  await openTrends([buildPain(2), buildPain(9, 1)]);
  await openDetail('Pain (0–10)');
  await press(/^Yesterday: 9/);
  await press('Home', 'tab');

  await press('History', 'tab');

  expect(screen.getAllByRole('button', { name: /\/ 10/ })).toHaveLength(2);
});
