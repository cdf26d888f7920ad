import type { RouteKind } from './boost-output';

/** `unconfirmed`: a loudspeaker or a car can have the same route kind. */
export type RouteClass = 'headphones' | 'unconfirmed' | 'notHeadphones';

const ROUTE_TRAITS: Record<
  RouteKind,
  { routeClass: RouteClass; isBluetooth: boolean }
> = {
  wiredHeadphones: { routeClass: 'headphones', isBluetooth: false },
  usbHeadset: { routeClass: 'headphones', isBluetooth: false },
  hearingAid: { routeClass: 'headphones', isBluetooth: true },
  bleHeadset: { routeClass: 'headphones', isBluetooth: true },
  bluetoothA2dp: { routeClass: 'unconfirmed', isBluetooth: true },
  bluetoothLe: { routeClass: 'unconfirmed', isBluetooth: true },
  usbDevice: { routeClass: 'unconfirmed', isBluetooth: false },
  other: { routeClass: 'notHeadphones', isBluetooth: false },
};

/** `isConfirmed` has no effect on a kind that is never headphones. */
export function classifyRoute(
  kind: RouteKind,
  isConfirmed: boolean,
): RouteClass {
  const { routeClass } = ROUTE_TRAITS[kind];
  return routeClass === 'unconfirmed' && isConfirmed
    ? 'headphones'
    : routeClass;
}

export function isBluetoothRoute(kind: RouteKind): boolean {
  return ROUTE_TRAITS[kind].isBluetooth;
}
