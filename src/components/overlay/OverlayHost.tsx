import {
  createContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { FocusScope } from '../accessibility/FocusScope';
import { InertRegion } from '../accessibility/InertRegion';

/** Later layers cover earlier ones, whatever the order in which they opened. */
const LAYERS = ['dialog', 'alarm'] as const;

export type OverlayLayer = (typeof LAYERS)[number];

interface OverlayEntry {
  layer: OverlayLayer;
  content: ReactNode;
}

interface OverlayRegistry {
  setOverlay(id: string, entry: OverlayEntry): void;
  removeOverlay(id: string): void;
}

export const OverlayContext = createContext<OverlayRegistry | null>(null);

/**
 * Draws overlays above `children`. It replaces `Modal`, because iOS cannot
 * present an alarm above a modal that is already open.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [entries, setEntries] = useState(new Map<string, OverlayEntry>());
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setOverlay: (id, entry) =>
        setEntries(previous => new Map(previous).set(id, entry)),
      removeOverlay: id =>
        setEntries(
          previous => new Map([...previous].filter(([key]) => key !== id)),
        ),
    }),
    [],
  );
  const overlays = LAYERS.flatMap(layer =>
    [...entries].filter(([, entry]) => entry.layer === layer),
  );

  return (
    <OverlayContext value={registry}>
      <InertRegion isInert={overlays.length > 0}>{children}</InertRegion>
      {overlays.map(([id, { content }], index) => (
        <View key={id} className="absolute inset-0">
          <InertRegion isInert={index < overlays.length - 1}>
            <FocusScope>{content}</FocusScope>
          </InertRegion>
        </View>
      ))}
    </OverlayContext>
  );
}
