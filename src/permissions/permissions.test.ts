import { launchTestApp, type TestApp } from '../../test/launch-test-app';
import type { PermissionStatus } from '../services/permissions';
import { ensurePermission, openSystemSettings } from './permission-thunks';
import { selectIsPermissionDenied } from './permissions-slice';

function launchWithMicrophone(status: PermissionStatus) {
  return launchTestApp({
    beforeLaunch: ({ permissions }) =>
      (permissions.statuses.microphone = status),
  });
}

async function returnToForeground(app: TestApp, status: PermissionStatus) {
  app.appLifecycle.setForeground(false);
  app.permissions.statuses.microphone = status;
  app.appLifecycle.setForeground(true);
  await app.settlePromises();
}

const isDenied = ({ store }: TestApp) =>
  selectIsPermissionDenied(store.getState(), 'microphone');

it('shows no prompt at launch', async () => {
  const { permissions } = await launchWithMicrophone('requestable');

  expect(permissions.requestedNames).toEqual([]);
});

it('does not count an unanswered permission as denied', async () => {
  expect(isDenied(await launchWithMicrophone('requestable'))).toBe(false);
});

it('resolves to true when the user allows the prompt', async () => {
  const { store } = await launchWithMicrophone('requestable');

  expect(await store.dispatch(ensurePermission('microphone'))).toBe(true);
});

it.each(['granted', 'blocked'] as const)(
  'shows no prompt for a %s permission',
  async status => {
    const { store, permissions } = await launchWithMicrophone(status);

    await store.dispatch(ensurePermission('microphone'));

    expect(permissions.requestedNames).toEqual([]);
  },
);

it('counts a failed request as a denial', async () => {
  const app = await launchWithMicrophone('requestable');
  app.permissions.requestPermission = () =>
    Promise.reject(new Error('requestPermission failed'));

  await app.store.dispatch(ensurePermission('microphone'));

  expect(isDenied(app)).toBe(true);
});

it('notices a permission granted in the system settings', async () => {
  const app = await launchWithMicrophone('blocked');

  await returnToForeground(app, 'granted');

  expect(isDenied(app)).toBe(false);
});

it('notices a permission revoked in the system settings', async () => {
  const app = await launchWithMicrophone('granted');

  await returnToForeground(app, 'blocked');

  expect(isDenied(app)).toBe(true);
});

it('keeps a denial that Android reads as requestable', async () => {
  const app = await launchWithMicrophone('requestable');
  app.permissions.namesToDeny = ['microphone'];
  await app.store.dispatch(ensurePermission('microphone'));

  await returnToForeground(app, 'requestable');

  expect(isDenied(app)).toBe(true);
});

it('does not reject when the system settings cannot open', async () => {
  const { store, permissions } = await launchWithMicrophone('blocked');
  permissions.openSettings = () =>
    Promise.reject(new Error('openSettings failed'));

  await expect(store.dispatch(openSystemSettings())).resolves.toBeUndefined();
});

it('clears a denial after "Ask every time" in the system settings', async () => {
  const app = await launchWithMicrophone('blocked');
  await app.store.dispatch(openSystemSettings());

  await returnToForeground(app, 'requestable');

  expect(isDenied(app)).toBe(false);
});
