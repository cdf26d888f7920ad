import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../store/services-context';

/** Handles Android's back action while the calling component is mounted. */
export function useBackHandler(onBack: () => void): void {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => backButton.addHandler(() => handleBack()), [backButton]);
}
