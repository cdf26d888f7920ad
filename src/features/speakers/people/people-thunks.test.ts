import { ScriptedRoom } from '../../../../test/helpers/timeline-harness';
import {
  createTestStorage,
  launchTestApp,
  type TestApp,
} from '../../../../test/launch-test-app';
import { deleteAllData } from '../../../app/delete-all-data';
import { openSpeakerTimeline } from '../speaker-thunks';
import {
  MAX_PERSON_COUNT,
  selectPeople,
  selectPeopleStatus,
  selectPersonOfVoices,
} from './people-slice';
import { forgetPerson, rememberVoice, renamePerson } from './people-thunks';

const SESSION_ID = 'session';

function openRoom({ store, speakerEmbedder }: TestApp): ScriptedRoom {
  return new ScriptedRoom(
    store.dispatch(openSpeakerTimeline(SESSION_ID)),
    speakerEmbedder,
  );
}

/** Opens a session in which only `voice` speaks, and remembers it. */
function rememberPerson(app: TestApp, name: string, voice: number) {
  openRoom(app).speakInTurn([voice]);
  return app.store.dispatch(
    rememberVoice({ sessionId: SESSION_ID, voiceIds: [1], name }),
  );
}

async function launchWithAnna() {
  const app = await launchTestApp();
  await rememberPerson(app, 'Anna', 7);
  return { ...app, personId: selectPeople(app.store.getState())[0].id };
}

const getNames = ({ store }: TestApp) =>
  selectPeople(store.getState()).map(({ name }) => name);

const getVoiceName = ({ store }: TestApp, voiceId: number) =>
  selectPersonOfVoices(store.getState(), {
    sessionId: SESSION_ID,
    voiceIds: [voiceId],
  })?.name;

describe('a remembered person', () => {
  it('is identified after a relaunch, and a stranger is not', async () => {
    const { storage } = await launchWithAnna();
    const app = await launchTestApp({ storage });

    openRoom(app).speakInTurn([9, 7]);

    expect([1, 2].map(id => getVoiceName(app, id))).toEqual([
      undefined,
      'Anna',
    ]);
  });

  it('takes no slot while absent', async () => {
    const room = openRoom(await launchWithAnna());

    const turns = room.speakInTurn([1, 2, 3, 4, 5, 6]);

    expect(room.getLabels(turns)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('is stored only in the keychain', async () => {
    const { storage } = await launchWithAnna();

    const keys = Object.keys(storage.items).filter(key =>
      storage.items[key]?.includes('embedding'),
    );

    expect(keys).toEqual(['keychain:people']);
  });

  it('is removed by "Delete all data"', async () => {
    const app = await launchWithAnna();

    await app.store.dispatch(deleteAllData());

    expect(await app.peopleSecretStore.readSecret()).toBeNull();
  });

  it('is removed from the keychain after a reinstall', async () => {
    const { items } = (await launchWithAnna()).storage;

    const app = await launchTestApp({
      storage: { ...createTestStorage(), items },
    });

    expect(await app.peopleSecretStore.readSecret()).toBeNull();
  });
});

describe('rememberVoice', () => {
  it('replaces the voice of a person with the same name in another case', async () => {
    const app = await launchWithAnna();

    await rememberPerson(app, ' anna ', 8);

    expect(getNames(app)).toEqual(['anna']);
  });

  it('renames a person whose voice is remembered again under another name', async () => {
    const app = await launchWithAnna();

    await rememberPerson(app, 'Annie', 7);

    expect(getNames(app)).toEqual(['Annie']);
  });

  it('refuses a person past the limit', async () => {
    const app = await launchTestApp();
    for (let voice = 1; voice <= MAX_PERSON_COUNT; voice++) {
      await rememberPerson(app, `Person ${voice}`, voice);
    }

    expect(await rememberPerson(app, 'Ben', 40)).toBe('limitReached');
  });

  it.each(['  ', 'a'.repeat(31)])('refuses the name "%s"', async name => {
    expect(await rememberPerson(await launchTestApp(), name, 7)).toBe(
      'invalidName',
    );
  });

  it('refuses a voice with under 3 s of speech', async () => {
    const app = await launchTestApp();
    openRoom(app).speak(7, 2_100);

    const result = await app.store.dispatch(
      rememberVoice({ sessionId: SESSION_ID, voiceIds: [1], name: 'Anna' }),
    );

    expect(result).toBe('tooLittleSpeech');
  });

  it('lists nobody when the keychain refuses the write', async () => {
    const app = await launchTestApp();
    app.peopleSecretStore.writeSecret = () => Promise.reject(new Error());

    const result = await rememberPerson(app, 'Anna', 7);

    expect([result, getNames(app)]).toEqual(['failed', []]);
  });
});

describe('renamePerson', () => {
  it('stores the new name', async () => {
    const { store, storage, personId } = await launchWithAnna();

    await store.dispatch(renamePerson({ personId, name: 'Mum' }));

    expect(getNames(await launchTestApp({ storage }))).toEqual(['Mum']);
  });

  it("refuses another person's name", async () => {
    const app = await launchWithAnna();
    await rememberPerson(app, 'Ben', 8);

    const result = await app.store.dispatch(
      renamePerson({ personId: app.personId, name: 'BEN' }),
    );

    expect(result).toBe('duplicateName');
  });
});

describe('forgetPerson', () => {
  it('removes the embedding from the keychain', async () => {
    const app = await launchWithAnna();

    await app.store.dispatch(forgetPerson(app.personId));

    expect(await app.peopleSecretStore.readSecret()).toBeNull();
  });

  it('applies both of two simultaneous requests', async () => {
    const app = await launchWithAnna();
    await rememberPerson(app, 'Ben', 8);

    await Promise.all(
      selectPeople(app.store.getState()).map(({ id }) =>
        app.store.dispatch(forgetPerson(id)),
      ),
    );

    expect(getNames(app)).toEqual([]);
  });
});

describe('an unreadable keychain', () => {
  async function launchUnreadable() {
    return launchTestApp({
      storage: (await launchWithAnna()).storage,
      beforeLaunch({ peopleSecretStore }) {
        peopleSecretStore.shouldFailToRead = true;
      },
    });
  }

  it('is reported', async () => {
    const { store } = await launchUnreadable();

    expect(selectPeopleStatus(store.getState())).toBe('unreadable');
  });

  it('is not overwritten', async () => {
    const app = await launchUnreadable();

    expect(await rememberPerson(app, 'Ben', 8)).toBe('failed');
  });

  it('is read again before the next change', async () => {
    const app = await launchUnreadable();
    app.peopleSecretStore.shouldFailToRead = false;

    await rememberPerson(app, 'Ben', 8);

    expect(getNames(app)).toEqual(['Anna', 'Ben']);
  });
});
