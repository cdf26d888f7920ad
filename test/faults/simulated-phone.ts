import { FAKE_ROUTES } from '../../dev/fakes/fake-boost-output';
import { FakeKeyValueStore } from '../../dev/fakes/fake-stores';
import { deleteAllData } from '../../src/app/delete-all-data';
import { launchApp } from '../../src/app/launch-app';
import { STORED_PREFERENCES } from '../../src/features/preferences/preferences';
import type { PlatformName } from '../../src/services/device';
import { createTestStorage } from '../launch-test-app';
import {
  createAppProcess,
  type AppProcess,
  type Latencies,
} from './app-process';
import { readStoredWords, ExpectedWords } from './expected-words';

/** Storage, permissions and the audio route, which outlive the app's process. */
export class SimulatedPhone {
  readonly storage = createTestStorage();
  readonly expectedWords = new ExpectedWords();
  app!: AppProcess;
  /** `finished` lasts from the end of Delete all data until the end of onboarding. */
  deletionStatus: 'none' | 'pending' | 'finished' = 'none';

  constructor(
    readonly platform: PlatformName,
    private readonly latencies: Latencies,
  ) {
    new FakeKeyValueStore(this.storage.items).setItem(
      STORED_PREFERENCES.key,
      JSON.stringify({ onboardingDone: true }),
    );
    this.launchProcess();
    this.app.boostOutput.route = FAKE_ROUTES.wiredHeadphones;
  }

  /** False behind the launch screen and the deletion dialog. */
  acceptsUserInput(): boolean {
    return (
      this.app.store.getState().app.launchStatus === 'ready' &&
      this.deletionStatus !== 'pending'
    );
  }

  setStorageFull(isFull: boolean): void {
    this.app.database.isFull = isFull;
    this.app.keyValueStore.isFull = isFull;
  }

  /** Both platforms refuse a capture in the background and without the permission. */
  updateCaptureAccess(): void {
    const { audioCapture, appLifecycle, permissions } = this.app;
    audioCapture.shouldFailToStart =
      !appLifecycle.isForeground() ||
      permissions.statuses.microphone !== 'granted';
  }

  startDeletion(): void {
    this.deletionStatus = 'pending';
    this.expectedWords.markAllDeleted();
    this.app.startAction(async dispatch => {
      await dispatch(deleteAllData());
      this.deletionStatus = 'finished';
    });
  }

  restartProcess(): void {
    const { permissions, boostOutput, database } = this.app;
    this.expectedWords.markProcessDied(
      readStoredWords(this.storage.connection),
    );
    if (this.deletionStatus === 'pending') {
      this.deletionStatus = 'none';
    }
    this.launchProcess();
    this.app.permissions.statuses = permissions.statuses;
    this.app.boostOutput.route = boostOutput.route;
    this.setStorageFull(database.isFull);
    this.updateCaptureAccess();
  }

  private launchProcess(): void {
    const app = createAppProcess(this.platform, this.storage, this.latencies);
    this.app = app;
    app.speechRecognizer.on('final', ({ text }) =>
      this.expectedWords.markFinal(text.split(' ')),
    );
    app.store.subscribe(() => {
      const { sessionId } = app.store.getState().captions;
      this.expectedWords.sessionId = sessionId ?? this.expectedWords.sessionId;
    });
    app.clock.setTimeout(() => app.startAction(launchApp()), 0);
  }
}
