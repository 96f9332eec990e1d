import { parse } from 'csv-parse/sync';
import { insertDiary } from '../../dev/sample/insertDiary';
import { SCALE_TYPES } from '@/domain/scales/scaleType';
import { createServiceContext } from '@/services/serviceContext';
import { createServices } from '@/services/services';
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/adapters';

/** Reads the attachments of the latest draft with csv-parse, as records keyed by file name. */
export async function parseAttachments({ mailer, fileStore }: FakeAdapters, delimiter = ',') {
  const recordsByName = {};
  for (const uri of mailer.drafts.at(-1).attachmentUris) {
    const bytes = Buffer.from(await fileStore.readUri(uri));
    recordsByName[uri.split('/').at(-1)] = parse(bytes, { bom: true, columns: true, delimiter });
  }
  return recordsByName;
}

/** The services on a fake phone. An export requests every scale unless `overrides` differ. */
export async function createExportHarness({ measurements = [], alarms = [] }) {
  const phone = await createFakeAdapters();
  const context = await createServiceContext(phone);
  await insertDiary(context.connection, { alarms, measurements });
  const services = createServices(context);
  const abortController = new AbortController();

  function runExport(method: 'sendByEmail' | 'shareFiles', overrides = {}, onProgress = jest.fn()) {
    return services.exporter[method](
      { scaleTypes: [...SCALE_TYPES], format: 'standard', ...overrides },
      { signal: abortController.signal, onProgress },
    );
  }

  return { phone, services, abortController, runExport };
}
