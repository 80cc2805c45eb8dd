import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useContext, useRef } from 'react';
import { View } from 'react-native';

import { ScrollToViewContext } from '../../component/layout/GradientScreen';
import type { TabParams } from '../routes/routeParams';

/** Scrolls to `children` once they are laid out while the route's `anchorId` is `id`, then clears that parameter. */
export function ScrollAnchor({ id, children }: PropsWithChildren<{ id: string }>): ReactNode {
  const { setParams } = useNavigation<NavigationProp<TabParams, 'Today'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Today'>>();
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  if (params?.anchorId !== id) return children;

  function scrollToAnchor(): void {
    if (viewRef.current) scrollToView?.(viewRef.current, () => setParams({ anchorId: undefined }));
  }

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && scrollToAnchor()}
    >
      {children}
    </View>
  );
}
