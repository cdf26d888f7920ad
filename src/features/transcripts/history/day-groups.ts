import type { SessionSummary } from './session-summary';

export interface DayGroup {
  /** Identifies the calendar day in the phone's time zone. */
  key: string;
  sessions: SessionSummary[];
}

/** Keeps the order of `sessions`. */
export function groupSessionsByDay(sessions: SessionSummary[]): DayGroup[] {
  const groups = new Map<string, DayGroup>();
  for (const session of sessions) {
    const key = new Date(session.startedAt).toDateString();
    const group = groups.get(key) ?? { key, sessions: [] };
    group.sessions.push(session);
    groups.set(key, group);
  }
  return [...groups.values()];
}
