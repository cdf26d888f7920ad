import type { BoostTarget } from '../../audio/boost/boost-engine';
import { classifyRoute, type RouteClass } from '../../audio/boost/route-rules';
import type { RootState } from '../../store/types';

export function selectBoostTarget({ boost }: RootState): BoostTarget {
  const { deviceId } = boost.route;
  const isConfirmed = boost.settings.confirmedDevices.some(
    device => device.deviceId === deviceId,
  );
  return { deviceId, isConfirmed };
}

export function selectRouteClass(state: RootState): RouteClass {
  const { isConfirmed } = selectBoostTarget(state);
  return classifyRoute(state.boost.route.kind, isConfirmed);
}
