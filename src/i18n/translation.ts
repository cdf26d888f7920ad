import type { en } from './locales/en';

type WithAnyText<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string
    ? string
    : WithAnyText<Texts[Key]>;
};

/** The keys of one English section. A missing or extra key fails the type check. */
export type Translation<Section extends keyof typeof en> = WithAnyText<
  (typeof en)[Section]
>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
