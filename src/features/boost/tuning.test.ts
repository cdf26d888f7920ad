import fc from 'fast-check';
import { FAKE_ROUTES } from '../../../dev/fakes/fake-boost-output';
import {
  launchOnRoute,
  launchWithBoostOn,
} from '../../../test/helpers/boost-harness';
import type { TestApp } from '../../../test/launch-test-app';
import {
  BOOST_PROFILES,
  DEFAULT_BOOST_PARAMETERS,
} from '../../audio/boost/boost-parameters';
import {
  comparisonAnswered,
  gainChanged,
  tuningDiscarded,
  tuningKept,
  tuningOptionPlayed,
  tuningStarted,
  tuningStepFinished,
  tuningStepReverted,
} from './boost-slice';
import {
  answerComparison,
  createTuning,
  finishStep,
  getComparison,
  getTunedParameters,
  type TuningOption,
} from './tuning';

const { speaker, wiredHeadphones, usbHeadset } = FAKE_ROUTES;

/** Sets 25 dB in the first step, then gives `answers`. */
async function launchWithAnswers(answers: TuningOption[]): Promise<TestApp> {
  const app = await launchWithBoostOn();
  app.store.dispatch(tuningStarted());
  app.store.dispatch(gainChanged(25));
  app.store.dispatch(tuningStepFinished());
  answers.forEach(answer => app.store.dispatch(comparisonAnswered(answer)));
  return app;
}

async function launchAtResult(): Promise<TestApp> {
  const app = await launchWithAnswers([2, 2, 2, 1, 2, 1]);
  app.store.dispatch(tuningStepFinished());
  return app;
}

it('finds the preferred profile of each ear for any ranking and any starting profile', () => {
  const ranking = fc.shuffledSubarray([...BOOST_PROFILES], {
    minLength: BOOST_PROFILES.length,
  });
  const profile = fc.constantFrom(...BOOST_PROFILES);
  fc.assert(
    fc.property(
      fc.record({ left: ranking, right: ranking }),
      profile,
      profile,
      (rankings, leftProfile, rightProfile) => {
        const original = {
          ...DEFAULT_BOOST_PARAMETERS,
          leftProfile,
          rightProfile,
        };
        let tuning = finishStep(createTuning(wiredHeadphones, original));
        while (tuning.step === 'comparison') {
          const { ear, profiles } = getComparison(tuning);
          const [firstRank, secondRank] = [profiles[1], profiles[2]].map(name =>
            rankings[ear].indexOf(name),
          );
          tuning = answerComparison(tuning, firstRank < secondRank ? 1 : 2);
        }

        expect(getTunedParameters(tuning)).toMatchObject({
          leftProfile: rankings.left[0],
          rightProfile: rankings.right[0],
        });
      },
    ),
    { seed: 1 },
  );
});

it('plays the selected option on the compared ear only', async () => {
  const { store, boostOutput } = await launchWithAnswers([1, 1, 1]);

  store.dispatch(tuningOptionPlayed(2));

  expect(boostOutput.parameters).toMatchObject({
    balance: 1,
    rightProfile: 'flat',
  });
});

it('repeats the previous comparison after a step back', async () => {
  const { store, boostOutput } = await launchWithAnswers([2]);

  store.dispatch(tuningStepReverted());

  expect(boostOutput.parameters?.leftProfile).toBe('slope');
});

it('restores kept parameters after a relaunch', async () => {
  const { store, storage, settlePromises } = await launchAtResult();

  store.dispatch(tuningKept());
  await settlePromises();

  const { boostOutput } = await launchOnRoute(wiredHeadphones, { storage });
  expect(boostOutput.parameters).toMatchObject({
    gainDb: 25,
    balance: 0,
    leftProfile: 'treble',
    rightProfile: 'midrange',
  });
});

it('restores the previous parameters on undo', async () => {
  const { store, boostOutput } = await launchAtResult();

  store.dispatch(tuningDiscarded());

  expect(boostOutput.parameters).toEqual(DEFAULT_BOOST_PARAMETERS);
});

it('stores nothing if the process ends during a comparison', async () => {
  const { storage, settlePromises } = await launchWithAnswers([2]);
  await settlePromises();

  const { boostOutput } = await launchOnRoute(wiredHeadphones, { storage });

  expect(boostOutput.parameters).toEqual(DEFAULT_BOOST_PARAMETERS);
});

it('keeps the answers when the same headphones reconnect', async () => {
  const { store, boostOutput } = await launchWithAnswers([2, 1]);

  boostOutput.changeRoute(speaker);
  boostOutput.changeRoute(wiredHeadphones);

  expect(store.getState().boost.tuning?.winners).toHaveLength(2);
});

it('restarts from the parameters of other headphones that connect', async () => {
  const { boostOutput } = await launchWithAnswers([2, 1]);

  boostOutput.changeRoute(usbHeadset);

  expect(boostOutput.parameters).toEqual(DEFAULT_BOOST_PARAMETERS);
});
