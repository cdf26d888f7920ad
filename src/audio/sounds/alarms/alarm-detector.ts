import type { Diagnostics } from '../../../services/diagnostics/diagnostics';
import { convertMsToSamples } from '../../audio-format';
import type { AudioChunk } from '../../microphone/microphone';
import type { OwnNoise } from '../own-noise';
import type { SoundScore, SoundType } from '../sound-classifier';
import type { Spectrogram } from '../spectrogram';
import { BatteryChirpDetector } from './battery-chirp-detector';
import { CadenceDetector } from './cadence-detector';
import type { ClassifiedWindow } from './class-history';
import { SounderDetector } from './sounder-detector';
import { MIN_PIEZO_PITCH_HZ } from './sounder-rules';
import { findToneOnsets } from './tone-onsets';

/** Above the highest `minConfidence` that the user can select. */
const CONFIRMED_CONFIDENCE = 0.95;
const ALTERNATIVE_CONFIDENCE = 0.9;

/** Longer than the time between two matches of T4. */
const HOLD_SAMPLE_COUNT = convertMsToSamples(8_000);
/** 20 s. A sounder that starts in faint, stationary noise is confirmed sooner, so the search can then pause. */
const MAX_INACTIVE_CHUNK_COUNT = 200;
/** What a sounder is reported as until it is confirmed. */
const ALARM_LIKE_TYPES: SoundType[] = [
  'timer',
  'siren',
  'phone_ring',
  'doorbell',
  'car_horn',
];

/** Both types are scored, so that a user who disabled one of them still gets the other. */
function scoreFireAlarm(pitchHz = 0): SoundScore[] {
  const isPiezo = pitchHz >= MIN_PIEZO_PITCH_HZ;
  return [
    {
      type: isPiezo ? 'smoke_detector' : 'fire_alarm',
      confidence: CONFIRMED_CONFIDENCE,
    },
    {
      type: isPiezo ? 'fire_alarm' : 'smoke_detector',
      confidence: ALTERNATIVE_CONFIDENCE,
    },
  ];
}

/** The only source of the three alarm types and of the battery signal. It also works without the model. */
export class AlarmDetector {
  private readonly cadenceDetector: CadenceDetector;
  private readonly sounderDetector: SounderDetector;
  private readonly batteryDetector: BatteryChirpDetector;
  private holdEndSampleIndex = -Infinity;

  constructor(
    private readonly spectrogram: Spectrogram,
    private readonly ownNoise: OwnNoise,
    private readonly diagnostics: Diagnostics,
  ) {
    this.cadenceDetector = new CadenceDetector(spectrogram);
    this.sounderDetector = new SounderDetector(spectrogram);
    this.batteryDetector = new BatteryChirpDetector(spectrogram);
  }

  addWindow(window: ClassifiedWindow): void {
    this.sounderDetector.addWindow(window);
  }

  /** Call it once after each chunk is added to the spectrogram. */
  detectAlarms(chunk: AudioChunk, inactiveChunkCount: number): SoundScore[] {
    const { startSampleIndex } = chunk;
    const isVibrating = this.ownNoise.isActive('motor', startSampleIndex);
    const isPlaying = this.ownNoise.isActive('loudspeaker', startSampleIndex);
    const onsets = findToneOnsets(this.spectrogram);
    const cadence = this.cadenceDetector.detectCadence(onsets, isVibrating);
    const isIdle =
      inactiveChunkCount > MAX_INACTIVE_CHUNK_COUNT &&
      !this.isAlarmSounding(startSampleIndex);
    const sounder = this.sounderDetector.detectSounder(chunk, {
      isVibrating,
      isIdle,
    });
    // A repeated notification sound is as regular as a battery chirp.
    const hasLowBattery = this.batteryDetector.detectSignal(
      isPlaying ? [] : onsets,
    );

    const rule = cadence?.name ?? sounder?.rule;
    if (rule && !this.isAlarmSounding(startSampleIndex)) {
      this.diagnostics.recordEvent(`sounds.alarmConfirmed.${rule}`);
    }
    if (rule) {
      this.holdEndSampleIndex = startSampleIndex + HOLD_SAMPLE_COUNT;
    }

    const scores: SoundScore[] = [];
    const fireMatch = cadence?.name === 'T3' ? cadence : sounder;
    if (fireMatch) {
      scores.push(...scoreFireAlarm(fireMatch.pitchHz));
    }
    if (cadence?.name === 'T4') {
      scores.push({
        type: 'carbon_monoxide',
        confidence: CONFIRMED_CONFIDENCE,
      });
    }
    if (hasLowBattery) {
      scores.push({
        type: 'smoke_alarm_battery',
        confidence: ALTERNATIVE_CONFIDENCE,
      });
    }
    return scores;
  }

  /** The types that a confirmed alarm could have caused at `sampleIndex`. */
  listImitatedTypes(sampleIndex: number): SoundType[] {
    return this.isAlarmSounding(sampleIndex) ? ALARM_LIKE_TYPES : [];
  }

  private isAlarmSounding(sampleIndex: number): boolean {
    return sampleIndex < this.holdEndSampleIndex;
  }
}
