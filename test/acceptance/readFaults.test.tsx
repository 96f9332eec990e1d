import { screen } from '@testing-library/react-native';
import { buildMeasurement } from '@test/fakes/records';
import { createPhone, press, renderApp, startSession } from '@test/support/app';

const OLD_EPOCH_MS = Date.parse('2026-11-01T09:00:00+01:00');

/** Launches the app with a fault in each read whose SQL matches `sqlPattern`. */
async function launchWithReadFault(sqlPattern: RegExp) {
  const value = { scaleType: 'units', value: 2, unitLabel: 'Tea' } as const;
  const phone = await createPhone({
    measurements: [buildMeasurement({ value, createdAt: OLD_EPOCH_MS, updatedAt: OLD_EPOCH_MS })],
  });
  const { selectRows } = phone.database;
  const fault = jest
    .spyOn(phone.database, 'selectRows')
    .mockImplementation((sql, parameters) =>
      sqlPattern.test(sql)
        ? Promise.reject(new Error('injected fault'))
        : selectRows(sql, parameters),
    );
  await renderApp(phone);
  return fault;
}

test.each([
  ['the frequent scales', /GROUP BY scale_type/, 'Tea'],
  ['the frequent labels', /GROUP BY unit_label/, 'Tea'],
  ['both scales and labels', /GROUP BY/, 'Tea'],
  ['the backup reminder', /updated_at > \?/, 'Keep a copy of your diary'],
  ['all of Home', /^SELECT/, 'Tea'],
])('one press retries a failed read of %s', async (_name, sqlPattern, expectedText) => {
  const fault = await launchWithReadFault(sqlPattern);
  fault.mockRestore();

  await press('Try again');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed read of the label suggestions can be retried in a session', async () => {
  const fault = await launchWithReadFault(/GROUP BY unit_label/);
  await startSession('Units consumed');
  fault.mockRestore();

  await press('Try again');

  expect(screen.getByRole('radio', { name: 'Tea' })).toBeOnTheScreen();
});
