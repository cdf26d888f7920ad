export const keywords = {} as const;
