import type { BeepRhythm } from './beep-rhythm';
import type { ClassContext } from './class-history';
import type { TrackFeatures } from './tracks';

/** The pause of T3 lasts at most 1.65 s. A telephone pauses for 2 s or more. */
const MAX_GAP_MS = 1700;
/** Some smoke detectors pause for longer, and few telephones are as high. */
const MAX_PIEZO_GAP_MS = 2300;
/** In a silent room, the fainter whine of an appliance is prominent too. */
const MIN_LEVEL_DBFS = -63;
/** The piezo sounders of smoke detectors are above this pitch, and most notes and motors below it. */
export const MIN_PIEZO_PITCH_HZ = 2400;
/** Hum, fans and voices are below this pitch. */
const MAX_HUM_PITCH_HZ = 750;
/** A clock divides its 32,768 Hz crystal by 16 to drive its buzzer. */
const CLOCK_PITCH_HZ = 2048;
/** A note of a melody, or its harmonic, recurs for a smaller share of the time. */
const MIN_MUSIC_DUTY_CYCLE = 0.42;

/** The pitch ranges that have their own thresholds. Under music, each is searched separately. */
export const PITCH_RANGES = [
  { minHz: 0, maxHz: MAX_HUM_PITCH_HZ },
  { minHz: MAX_HUM_PITCH_HZ, maxHz: MIN_PIEZO_PITCH_HZ },
  { minHz: MIN_PIEZO_PITCH_HZ, maxHz: Infinity },
];

/** What the last 11 s hold. A track is undefined if it has hardly any peak. */
export interface SounderEvidence {
  /** One pitch that may drift, in any rhythm. */
  steadyPitch?: TrackFeatures;
  /** One pitch, where it repeats at a fixed period. */
  repeatedPitch?: TrackFeatures;
  /** The same for each of `PITCH_RANGES`. */
  describeRepeatedPitchByRange(): (TrackFeatures | undefined)[];
  /** The loudest peaks that repeat at a fixed period, whatever their pitch. */
  repeatedPattern?: TrackFeatures;
  /** The same in 20 ms frames, which resolve a fast sweep. */
  repeatedFramePattern?: TrackFeatures;
  context: ClassContext;
  measureRhythm(pitchHz: number): BeepRhythm;
}

interface SounderRule {
  name: string;
  listTracks(evidence: SounderEvidence): (TrackFeatures | undefined)[];
  isMet(track: TrackFeatures, evidence: SounderEvidence): boolean;
}

function hasMusic({ music }: ClassContext): boolean {
  return music >= 0.35;
}

function hasAnimal({ animal }: ClassContext): boolean {
  return animal >= 0.2;
}

function keepsSounding(track: TrackFeatures, minDutyCycle: number): boolean {
  const maxGapMs =
    track.pitchHz >= MIN_PIEZO_PITCH_HZ ? MAX_PIEZO_GAP_MS : MAX_GAP_MS;
  return track.dutyCycle >= minDutyCycle && track.longestGapMs <= maxGapMs;
}

/** Short beeps in groups, short beeps at a clock's pitch, or what YAMNet takes for an alarm clock. */
function isAlarmClock(
  { pitchHz, mainPitchShare }: TrackFeatures,
  { context, measureRhythm }: SounderEvidence,
): boolean {
  const { pulseMs, longestPauseMs, dipDepthDb } = measureRhythm(pitchHz);
  const hasShortBeeps = pulseMs <= 120;
  const hasGroups = longestPauseMs >= 300 && dipDepthDb >= 10;
  const hasClockPitch = Math.abs(pitchHz - CLOCK_PITCH_HZ) <= 20;
  // Long, even beeps are also a fire signal, so YAMNet must be surer of those.
  const isEven = !hasShortBeeps && longestPauseMs < 600;
  return (
    (hasShortBeeps && mainPitchShare >= 0.8 && (hasGroups || hasClockPitch)) ||
    context.alarmClock >= (isEven ? 0.85 : 0.65)
  );
}

/** The prominence that the tones of the other sounds in `context` rarely reach. */
function selectMinProminenceDb(pitchHz: number, context: ClassContext): number {
  const isPiezo = pitchHz >= MIN_PIEZO_PITCH_HZ;
  const isHum = pitchHz < MAX_HUM_PITCH_HZ;
  const limits: [appliesNow: boolean, prominenceDb: number][] = [
    [context.churchBell >= 0.12, 33],
    [hasAnimal(context), 28],
    [context.machine >= 0.2 && !isPiezo, 28],
    [hasMusic(context) && isHum, 28],
    [hasMusic(context) && !isPiezo, 25],
    [isHum, 25],
    [!isPiezo, 23],
  ];
  return limits.find(([appliesNow]) => appliesNow)?.[1] ?? 20;
}

/** Music lowers a detector's prominence, and `isSounderTone` then requires a share of the power too. */
function selectMinDriftingProminenceDb(
  pitchHz: number,
  context: ClassContext,
): number {
  if (pitchHz < MIN_PIEZO_PITCH_HZ) {
    return 28;
  }
  return hasMusic(context) ? 22 : 25;
}

/** A tone that lasts, and that neither an alarm clock nor the sounds in the context explain. */
function isSounderTone(
  track: TrackFeatures,
  evidence: SounderEvidence,
): boolean {
  const { context } = evidence;
  const { pitchHz, prominenceDb, chunkLevelDbfs, dutyCycle, powerShareDb } =
    track;
  // A very clear tone may be one of two that share the pulses of T3.
  const minDutyCycle = prominenceDb >= 30 && !hasMusic(context) ? 0.2 : 0.28;
  const isFaintAndUnsteady = prominenceDb < 25 && track.levelChangeDb > 4;
  // The duty cycle of T3 is 0.375. Notes that recur as often are less prominent.
  const minMusicDutyCycle = prominenceDb >= 35 ? 0.35 : MIN_MUSIC_DUTY_CYCLE;
  const isPartOfMusic =
    hasMusic(context) &&
    (powerShareDb < -14 ||
      (pitchHz < MIN_PIEZO_PITCH_HZ &&
        (dutyCycle < minMusicDutyCycle || track.levelChangeDb > 6)));
  return (
    keepsSounding(track, minDutyCycle) &&
    chunkLevelDbfs >= MIN_LEVEL_DBFS &&
    prominenceDb >= selectMinProminenceDb(pitchHz, context) &&
    !isFaintAndUnsteady &&
    !isPartOfMusic &&
    !isAlarmClock(track, evidence)
  );
}

/** Any one rule confirms an alarm. None overrides another. */
const SOUNDER_RULES = [
  {
    name: 'repeatedTone',
    listTracks: ({ repeatedPitch }) => [repeatedPitch],
    isMet: isSounderTone,
  },
  {
    // Under music, the most prominent pitch can be a note, or a harmonic with too little power.
    name: 'maskedTone',
    listTracks: ({ context, describeRepeatedPitchByRange }) =>
      hasMusic(context) ? describeRepeatedPitchByRange() : [],
    isMet: (track, evidence) =>
      track.dutyCycle >= MIN_MUSIC_DUTY_CYCLE && isSounderTone(track, evidence),
  },
  {
    // Two or more tones, or the partials of a bell. A melody repeats like that too.
    name: 'repeatedTones',
    listTracks: ({ repeatedPattern }) => [repeatedPattern],
    isMet: (track, evidence) =>
      (!hasMusic(evidence.context) || track.pitchHz >= MIN_PIEZO_PITCH_HZ) &&
      isSounderTone(track, evidence),
  },
  {
    // A detector whose pitch or timing drifts. It need not repeat, so it must be clearer.
    name: 'driftingTone',
    listTracks: ({ steadyPitch }) => [steadyPitch],
    isMet: (track, evidence) =>
      (!hasMusic(evidence.context) || track.pitchHz >= 2 * MAX_HUM_PITCH_HZ) &&
      track.prominenceDb >=
        selectMinDriftingProminenceDb(track.pitchHz, evidence.context) &&
      track.levelChangeDb <= 8 &&
      track.glideShare < 0.2 &&
      isSounderTone(track, evidence),
  },
  {
    name: 'slowSweep',
    listTracks: ({ repeatedPattern }) => [repeatedPattern],
    isMet: track => keepsSounding(track, 0.5) && track.glideShare >= 0.4,
  },
  {
    // The fastest sweeps change pitch in every frame without a visible glide.
    name: 'fastSweep',
    listTracks: ({ repeatedFramePattern }) => [repeatedFramePattern],
    isMet: (track, { context }) =>
      keepsSounding(track, 0.13) &&
      (track.glideShare >= 0.2 ||
        (track.pitchChangeShare >= 0.8 &&
          track.mainPitchShare < 0.8 &&
          !hasMusic(context))),
  },
] as const satisfies SounderRule[];

export interface SounderMatch {
  rule: (typeof SOUNDER_RULES)[number]['name'] | 'recurringScore';
  /** Undefined for a sounder without a clear pitch. */
  pitchHz?: number;
}

/** Decides whether the last 11 s hold a sounder of a fire alarm. */
export function matchSounder(
  evidence: SounderEvidence,
): SounderMatch | undefined {
  for (const { name, listTracks, isMet } of SOUNDER_RULES) {
    const track = listTracks(evidence).find(
      candidate => candidate && isMet(candidate, evidence),
    );
    if (track) {
      return { rule: name, pitchHz: track.pitchHz };
    }
  }
  // A buzzing horn has no prominent peak, so only the head recognizes it.
  const { context, steadyPitch } = evidence;
  return context.recurringSounder >= 0.7 &&
    !hasAnimal(context) &&
    !(steadyPitch && isAlarmClock(steadyPitch, evidence))
    ? { rule: 'recurringScore', pitchHz: steadyPitch?.pitchHz }
    : undefined;
}
