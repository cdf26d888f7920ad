import type { Feature } from '../store/types';

export const alertsFeature: Feature = {};
