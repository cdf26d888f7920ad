import { z } from 'zod';
import type { StoredSettings } from '../../storage/stored-settings';
import { PALETTE_NAMES } from '../../theme/palettes';

export const FONT_SIZES = ['S', 'M', 'L', 'XL', 'XXL'] as const;
export const THEME_NAMES = [...PALETTE_NAMES, 'system'] as const;

const preferencesSchema = z.object({
  fontSize: z.enum(FONT_SIZES).catch('L'),
  theme: z.enum(THEME_NAMES).catch('system'),
  /** The recognition language. Null follows the phone. */
  language: z.string().min(1).nullable().catch(null),
  /** Most recent first. */
  recentLanguages: z.array(z.string()).catch([]),
  /** The names and terms that bias recognition. */
  keywords: z.array(z.string().min(1)).catch([]),
  /** The `keywords` that do not vibrate the phone when someone says them. */
  silentKeywords: z.array(z.string()).catch([]),
  keepAwake: z.boolean().catch(true),
  autoSave: z.boolean().catch(true),
  alertsEnabled: z.boolean().catch(false),
  onboardingDone: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type FontSize = Preferences['fontSize'];
export type ThemeName = Preferences['theme'];

export const STORED_PREFERENCES: StoredSettings<Preferences> = {
  key: 'preferences',
  schema: preferencesSchema,
};
