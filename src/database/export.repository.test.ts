import * as fc from 'fast-check';
import { createConnection } from './connection';
import { selectMeasurementCounts } from './export.repository';
import { deleteMeasurementRow, upsertMeasurements } from './measurement.repository';
import { openMemoryDatabase } from '@test/fakes/database';
import { buildMeasurement } from '@test/fakes/records';

const SCALE_TYPES = ['nrs11', 'energy', 'pain4'];

/** A null `scaleType` deletes the row. Any other inserts or updates it. */
const writeArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  scaleType: fc.constantFrom(null, ...SCALE_TYPES),
});

test('the counts match the rows after any inserts, updates and deletes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(writeArbitrary, { maxLength: 20, size: 'max' }), async (writes) => {
      const database = await openMemoryDatabase();
      await createConnection(database);
      for (const { id, scaleType } of writes) {
        const measurement = buildMeasurement({ id, value: { scaleType, value: 1 } });
        if (scaleType === null) await deleteMeasurementRow(database, id);
        else await upsertMeasurements(database, [measurement]);
      }

      const storedTypes = [...new Map(writes.map(({ id, scaleType }) => [id, scaleType])).values()];
      const counts = await selectMeasurementCounts(database);
      expect(SCALE_TYPES.map((type) => counts[type])).toEqual(
        SCALE_TYPES.map((type) => storedTypes.filter((stored) => stored === type).length),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
