import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { createObservable } from '../../utils/state/observable';

const DOUBLE_TAP_INTERVAL_MS = 500;
const BLOCKED_AREA_SIZE = 40;

/** In window coordinates. */
interface Point {
  x: number;
  y: number;
}

/** It holds an observable, because a new context value would make React visit every mounted screen on each tap. */
export const LastTapContext = createContext(createObservable<Point | null>(null));

/**
 * A tap often replaces what lies under the finger, and the second tap of a tremor would then save a plan unseen or
 * rate the next FSS statement. The guard briefly blocks that spot, and only that spot.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [lastTap] = useState(() => createObservable<Point | null>(null));
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = lastTap.subscribe(point => {
      clearTimeout(timeout);
      if (point) timeout = setTimeout(() => lastTap.set(null), DOUBLE_TAP_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [lastTap]);
  return (
    <LastTapContext value={lastTap}>
      {children}
      <DoubleTapBlocker />
    </LastTapContext>
  );
}

/** Covers the last tap. An overlay lies above the root view, so each renders its own. */
export function DoubleTapBlocker(): ReactNode {
  const { subscribe, get } = useContext(LastTapContext);
  const lastTap = useSyncExternalStore(subscribe, get);
  const layerRef = useRef<View>(null);
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  const updateOrigin = (): void =>
    layerRef.current?.measure((_left, _top, _width, _height, x, y) => {
      if (x !== origin.x || y !== origin.y) setOrigin({ x, y });
    });
  return (
    <View ref={layerRef} aria-hidden style={[StyleSheet.absoluteFill, styles.layer]} onLayout={updateOrigin}>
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
