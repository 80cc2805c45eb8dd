import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

/**
 * Returns a screen whose module is evaluated on first use. It differs from `React.lazy` in not suspending,
 * because React holds a Suspense fallback for 300 ms, which is longer than the module takes to load.
 */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let LoadedScreen: ComponentType<Props> | undefined;

  return function LazyScreen(props: Props): ReactNode {
    const [outcome, setOutcome] = useState<{ error?: unknown }>();
    useEffect(() => {
      loadScreen().then(
        screen => {
          LoadedScreen = screen;
          setOutcome({});
        },
        (error: unknown) => setOutcome({ error }),
      );
    }, []);
    if (outcome?.error) throw outcome.error;
    return LoadedScreen && <LoadedScreen {...props} />;
  };
}
