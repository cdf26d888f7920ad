import { createContext, useContext } from 'react';
import type { AppThunk } from './types';

/** The commands that involve every feature. `src/app` implements them, and screens dispatch them. */
export interface AppCommands {
  launchApp(): AppThunk<Promise<void>>;
  relaunchApp(): AppThunk<Promise<void>>;
  deleteAllData(): AppThunk<Promise<void>>;
  resetSettings(): AppThunk<Promise<void>>;
}

export const AppCommandsContext = createContext<AppCommands | null>(null);

export function useAppCommands(): AppCommands {
  const commands = useContext(AppCommandsContext);
  if (commands === null) {
    throw new Error('useAppCommands requires an AppCommandsContext provider');
  }
  return commands;
}
