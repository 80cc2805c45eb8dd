import { createNoOpMethods } from '../runtime/nativeBindings';
import { isOverlay } from '../views/viewNode';
import type { ViewTree } from '../views/ViewTree';
import type { OperatingSystem } from './OperatingSystem';

/** Recognises no gesture. It fails the run for a handler that would receive no touch on Android. */
export function createGestureHandlerModule(system: OperatingSystem, tree: ViewTree): object {
  return {
    ...createNoOpMethods('createGestureHandler', 'updateGestureHandler', 'dropGestureHandler', 'flushOperations'),
    ...createNoOpMethods('handleSetJSResponder', 'handleClearJSResponder'),
    install: () => true,
    attachGestureHandler(_handlerTag: number, viewTag: number) {
      const boundary = tree
        .listAncestors(viewTag)
        .find(node => isOverlay(node) || node.name === 'RNGestureHandlerRootView');
      if (!system.isIos && boundary && isOverlay(boundary)) {
        system.runtime?.recordFailure(
          `The gesture handler of view ${viewTag} is in a Modal without a GestureHandlerRootView`,
        );
      }
    },
  };
}
