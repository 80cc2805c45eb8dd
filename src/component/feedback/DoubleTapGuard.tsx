import { createContext, type PropsWithChildren, type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const BLOCKED_AREA_SIZE = 40;

/** In window coordinates. */
interface Point {
  x: number;
  y: number;
}

export const ReportTapContext = createContext<((point: Point) => void) | null>(null);
const LastTapContext = createContext<Point | null>(null);

/**
 * A tap often replaces what lies under the finger, and the second tap of a tremor would then save a plan unseen or
 * rate the next FSS statement. The guard briefly blocks that spot, and only that spot.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [lastTap, setLastTap] = useState<Point | null>(null);
  useEffect(() => {
    if (!lastTap) return undefined;
    const timeout = setTimeout(() => setLastTap(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [lastTap]);
  return (
    <ReportTapContext value={setLastTap}>
      <LastTapContext value={lastTap}>
        {children}
        <DoubleTapBlocker />
      </LastTapContext>
    </ReportTapContext>
  );
}

/** Covers the last tap. An overlay lies above the root view, so each renders its own. */
export function DoubleTapBlocker(): ReactNode {
  const lastTap = useContext(LastTapContext);
  const layerRef = useRef<View>(null);
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  return (
    <View
      ref={layerRef}
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.layer]}
      onLayout={() => layerRef.current?.measure((_left, _top, _width, _height, x, y) => setOrigin({ x, y }))}
    >
      {lastTap && (
        <View
          collapsable={false}
          style={[styles.blockedArea, { left: lastTap.x - origin.x, top: lastTap.y - origin.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none', overflow: 'hidden' },
  blockedArea: {
    position: 'absolute',
    width: BLOCKED_AREA_SIZE,
    height: BLOCKED_AREA_SIZE,
    margin: -BLOCKED_AREA_SIZE / 2,
  },
});
