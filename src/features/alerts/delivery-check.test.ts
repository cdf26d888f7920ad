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

it.each([
  [
    'alarmsMuted',
    { isDoNotDisturbActive: true, areAlarmsMuted: true },
    ['doNotDisturb'],
  ],
  ['backgroundRestricted', { isBackgroundRestricted: true }, ['app']],
  ['fullScreenOff', { isFullScreenAllowed: false }, ['fullScreen']],
  ['ringerSilent', { isRingerSilent: true }, ['sound']],
  ['batterySaver', { isBatterySaverOn: true }, ['batterySaver']],
  ['timeSensitiveOff', { isTimeSensitiveAllowed: false }, ['notifications']],
  ['soundOff', { isSoundAllowed: false }, ['notifications']],
  ['lockScreenOff', { isLockScreenAllowed: false }, ['notifications']],
  ['summaryOn', { isSummaryOn: true }, ['notifications']],
  ['noVibrator', { canVibrate: false }, []],
])('reports %s and opens its remedy', async (kind, settings, expectedPages) => {
  const app = await launchWithAlerts({
    beforeLaunch: ({ systemSettings }) =>
      Object.assign(systemSettings.delivery, settings),
  });

  await app.store.dispatch(openDeliverySettings(getProblems(app)[0]));

  expect(getProblems(app)).toEqual([{ kind }]);
  expect(app.systemSettings.openedPages).toEqual(expectedPages);
});

describe('the battery', () => {
  async function drainBattery(app, levels, isPluggedIn = false) {
    for (const level of levels) {
      app.systemSettings.battery = { level, isPluggedIn };
      await app.clock.advanceMsAsync(60_000);
    }
  }

  it('warns once at each low level', async () => {
    const app = await launchWithAlerts();

    await drainBattery(app, [0.21, 0.2, 0.15, 0.1, 0.09]);

    expect(app.getNotificationTitles()).toEqual([
      'Battery at 20%',
      'Battery at 10%',
    ]);
  });

  it('withdraws its warning when the phone is plugged in', async () => {
    const app = await launchWithAlerts();
    await drainBattery(app, [0.1]);

    await drainBattery(app, [0.1], true);

    expect(app.notifier.displayed.size).toBe(0);
  });
});
