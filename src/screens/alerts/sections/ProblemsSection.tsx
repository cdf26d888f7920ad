import type { ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { DeliveryProblemList } from '../components/DeliveryProblemList';
import { ProblemBanner } from '../components/ProblemBanner';

/** Everything that can keep an alert from reaching the user, each with its remedy. */
export function ProblemsSection(): ReactElement {
  // Until it is acknowledged, the problem shows above every screen instead.
  const acknowledgedProblem = useAppSelector(
    state => state.alerts.monitoring.acknowledgedProblem,
  );
  return (
    <>
      {acknowledgedProblem !== null && (
        <ProblemBanner problem={acknowledgedProblem} isAcknowledged />
      )}
      <DeliveryProblemList />
    </>
  );
}
