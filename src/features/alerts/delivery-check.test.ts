import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import { openDeliverySettings, selectDeliveryProblems } from './delivery-check';

function getProblems({ store }) {
  return selectDeliveryProblems(store.getState());
}

function launchWithoutPolicyAccess() {
  return launchWithAlerts({
    beforeLaunch: ({ systemSettings }) =>
      (systemSettings.delivery.isPolicyAccessGranted = false),
  });
}

it('finds no problem when every setting allows alerts', async () => {
  expect(getProblems(await launchWithAlerts())).toEqual([]);
});

it('opens the settings of a blocked alarm channel', async () => {
  const app = await launchWithAlerts({
    beforeLaunch: ({ notifier }) => (notifier.blockedChannelIds = ['alarm']),
  });

  await app.store.dispatch(openDeliverySettings(getProblems(app)[0]));

  expect(app.notifier.openedChannelIds).toEqual(['alarm']);
});

it('opens Do Not Disturb access when no channel can bypass it', async () => {
  const app = await launchWithoutPolicyAccess();

  await app.store.dispatch(openDeliverySettings(getProblems(app)[0]));

  expect(app.systemSettings.openedPages).toEqual(['policyAccess']);
});

it('clears the problem on return from granting Do Not Disturb access', async () => {
  const app = await launchWithoutPolicyAccess();

  app.systemSettings.delivery.isPolicyAccessGranted = true;
  app.appLifecycle.setForeground(true);
  await app.settlePromises();

  expect(getProblems(app)).toEqual([]);
});

it('names the channel whose bypass the user turned off', async () => {
  const app = await launchWithAlerts({
    beforeLaunch: ({ notifier }) =>
      (notifier.bypassRefusedChannelIds = ['siren']),
  });

  expect(getProblems(app)).toEqual([{ kind: 'bypassOff', channelId: 'siren' }]);
});

it('reports that Do Not Disturb is on', async () => {
  const app = await launchWithAlerts({
    beforeLaunch: ({ systemSettings }) =>
      (systemSettings.delivery.isDoNotDisturbActive = true),
  });

  expect(getProblems(app)).toEqual([{ kind: 'doNotDisturbOn' }]);
});
