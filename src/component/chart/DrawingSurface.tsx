import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import Svg, { type SvgProps } from 'react-native-svg';

/** While true, the drawings below it keep their space and create none of their elements. */
export const IsOffScreenContext = createContext(false);

export interface DrawingSurfaceProps extends SvgProps {
  width: number;
  height: number | '100%';
}

export function DrawingSurface(props: DrawingSurfaceProps): ReactNode {
  const { width, height } = props;
  return useContext(IsOffScreenContext) ? <View style={{ width, height }} /> : <Svg {...props} />;
}
