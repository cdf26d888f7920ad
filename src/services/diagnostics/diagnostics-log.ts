import { z } from 'zod';
import type { CancelTimeout, Clock } from '../clock';
import type { KeyValueStore } from '../key-value-store';
import { describeError } from './describe-error';
import type { Diagnostics, DiagnosticValues } from './diagnostics';

export const DIAGNOSTICS_KEY = 'diagnostics';
/** For each kind, so that events cannot evict errors. */
export const MAX_ENTRY_COUNT = 200;
/** The newest values of a measurement, from which its percentiles are computed. */
export const MAX_VALUE_COUNT = 200;
const ENTRY_SAVE_DELAY_MS = 2_000;
const MEASUREMENT_SAVE_DELAY_MS = 60_000;

const entrySchema = z.object({
  /** The time of the last occurrence. */
  epochMs: z.int().min(0).max(8.64e15),
  code: z.string(),
  detail: z.string(),
  /** Consecutive identical occurrences share an entry. */
  count: z.int(),
});

const measurementSchema = z.object({
  count: z.int(),
  maximum: z.number(),
  recentValues: z.array(z.number()),
});

const contentSchema = z.object({
  errors: z.array(entrySchema),
  events: z.array(entrySchema),
  measurements: z.record(z.string(), measurementSchema),
});

export type DiagnosticEntry = z.infer<typeof entrySchema>;
export type Measurement = z.infer<typeof measurementSchema>;
/** Entries are ordered oldest first. */
export type DiagnosticsContent = z.infer<typeof contentSchema>;

/** The log as the app receives it: with the typed codes of `Diagnostics`. */
export type StoredDiagnostics = Diagnostics &
  Pick<DiagnosticsLog, 'getContent' | 'loadLog' | 'saveLog' | 'clearLog'>;

function createEmptyContent(): DiagnosticsContent {
  return { errors: [], events: [], measurements: {} };
}

function roundValue(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A bounded log that survives a restart. It is in the key-value store, so it also records a failing database. */
export class DiagnosticsLog implements Diagnostics {
  private content = createEmptyContent();
  private isLoaded = false;
  private pendingSave: { delayMs: number; cancel: CancelTimeout } | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly keyValueStore: KeyValueStore,
  ) {}

  recordError(code: string, error: unknown): void {
    this.appendEntry(this.content.errors, code, describeError(error));
    this.scheduleSave(ENTRY_SAVE_DELAY_MS);
  }

  recordEvent(code: string, values: DiagnosticValues = {}): void {
    const detail = Object.entries(values)
      .map(
        ([name, value]) =>
          `${name}=${typeof value === 'boolean' ? value : roundValue(value)}`,
      )
      .join(', ');
    this.appendEntry(this.content.events, code, detail);
    this.scheduleSave(ENTRY_SAVE_DELAY_MS);
  }

  recordMeasurement(code: string, value: number): void {
    // JSON cannot hold the -Infinity dB of digital silence.
    if (!Number.isFinite(value)) {
      return;
    }
    const rounded = roundValue(value);
    const { measurements } = this.content;
    measurements[code] ??= { count: 0, maximum: rounded, recentValues: [] };
    const measurement = measurements[code];
    measurement.recentValues[measurement.count % MAX_VALUE_COUNT] = rounded;
    measurement.count += 1;
    measurement.maximum = Math.max(measurement.maximum, rounded);
    this.scheduleSave(MEASUREMENT_SAVE_DELAY_MS);
  }

  getContent(): DiagnosticsContent {
    return this.content;
  }

  /** Puts the stored log before what this process has recorded. Nothing is saved until then. */
  async loadLog(): Promise<void> {
    if (this.isLoaded) {
      return;
    }
    const stored = await this.readStoredContent();
    const { errors, events, measurements } = this.content;
    this.content = {
      errors: [...stored.errors, ...errors].slice(-MAX_ENTRY_COUNT),
      events: [...stored.events, ...events].slice(-MAX_ENTRY_COUNT),
      measurements: { ...measurements, ...stored.measurements },
    };
    this.isLoaded = true;
  }

  /** Saves at once, instead of after the usual delay. Never rejects. */
  async saveLog(): Promise<void> {
    this.cancelPendingSave();
    if (!this.isLoaded) {
      return;
    }
    try {
      const json = JSON.stringify(this.content);
      await this.keyValueStore.setItem(DIAGNOSTICS_KEY, json);
    } catch (error) {
      // recordError would schedule another save, and so retry in a loop.
      const detail = describeError(error);
      this.appendEntry(this.content.errors, 'diagnostics.saveFailed', detail);
    }
  }

  /** Empties the log in memory. The caller clears the key-value store. */
  clearLog(): void {
    this.cancelPendingSave();
    this.content = createEmptyContent();
  }

  private async readStoredContent(): Promise<DiagnosticsContent> {
    try {
      const json = await this.keyValueStore.getItem(DIAGNOSTICS_KEY);
      return json === null
        ? createEmptyContent()
        : contentSchema.parse(JSON.parse(json));
    } catch (error) {
      this.recordError('diagnostics.loadFailed', error);
      return createEmptyContent();
    }
  }

  private appendEntry(
    entries: DiagnosticEntry[],
    code: string,
    detail: string,
  ): void {
    const epochMs = Math.round(this.clock.getEpochMs());
    const lastEntry = entries.at(-1);
    if (lastEntry?.code === code && lastEntry.detail === detail) {
      lastEntry.epochMs = epochMs;
      lastEntry.count += 1;
    } else {
      entries.push({ epochMs, code, detail, count: 1 });
      entries.splice(0, entries.length - MAX_ENTRY_COUNT);
    }
  }

  private scheduleSave(delayMs: number): void {
    if (this.pendingSave !== null && this.pendingSave.delayMs <= delayMs) {
      return;
    }
    this.cancelPendingSave();
    const cancel = this.clock.setTimeout(() => this.saveLog(), delayMs);
    this.pendingSave = { delayMs, cancel };
  }

  private cancelPendingSave(): void {
    this.pendingSave?.cancel();
    this.pendingSave = null;
  }
}
