import type { BoostEngine } from '../../audio/boost/boost-engine';

export interface BoostServices {
  boostEngine: BoostEngine;
}
