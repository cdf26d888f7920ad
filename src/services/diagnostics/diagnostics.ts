/**
 * A string whose every value is known at compile time, such as
 * `capture.${status}`. A plain `string` could hold a caption, and is a type error.
 */
export type DiagnosticCode<Code extends string> = {} extends Record<Code, true>
  ? never
  : Code;

export type DiagnosticValues = Record<string, number | boolean>;

/** Records codes, counts and times, and never user text. No method throws. */
export interface Diagnostics {
  /** Stores the error's class, code and source position, but not its message. */
  recordError<Code extends string>(
    code: DiagnosticCode<Code>,
    error: unknown,
  ): void;
  /** For infrequent events: each one takes an entry of the bounded log. */
  recordEvent<Code extends string>(
    code: DiagnosticCode<Code>,
    values?: DiagnosticValues,
  ): void;
  /** For frequent values, of which only a summary is kept. `code` ends with the unit. */
  recordMeasurement<Code extends string>(
    code: DiagnosticCode<Code>,
    value: number,
  ): void;
}
