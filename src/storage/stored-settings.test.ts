import { z } from 'zod';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createMemoryDiagnostics } from '../../dev/fakes/fake-diagnostics';
import { FakeKeyValueStore } from '../../dev/fakes/fake-stores';
import { readSettings } from './stored-settings';

const STORED_SETTINGS = {
  key: 'example',
  schema: z.object({ size: z.number().catch(1) }),
};

async function readStoredJson(json: string | null) {
  const keyValueStore = new FakeKeyValueStore({});
  const diagnostics = createMemoryDiagnostics(new FakeClock());
  if (json !== null) {
    await keyValueStore.setItem(STORED_SETTINGS.key, json);
  }
  const settings = await readSettings(
    { keyValueStore, diagnostics },
    STORED_SETTINGS,
  );
  return { settings, errors: diagnostics.getContent().errors };
}

describe.each(['{"size": 2', '[]'])('the stored text %s', json => {
  it('resolves to the defaults', async () => {
    const { settings } = await readStoredJson(json);

    expect(settings).toEqual({ size: 1 });
  });

  it('is recorded as an error', async () => {
    const { errors } = await readStoredJson(json);

    expect(errors).toMatchObject([{ code: 'settings.invalidJson' }]);
  });
});

it('records no error for absent settings', async () => {
  const { errors } = await readStoredJson(null);

  expect(errors).toEqual([]);
});
