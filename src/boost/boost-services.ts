export type BoostServices = object;
