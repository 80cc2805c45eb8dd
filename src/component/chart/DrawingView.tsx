import type { ReactNode } from 'react';
import Svg, { Path, type SvgProps, Text } from 'react-native-svg';

import type { Drawing } from '../../utils/insights/drawing/shapes';
import { FONT_FAMILIES } from '../../utils/tokens/metrics';

export function DrawingView({ drawing, ...svgProps }: SvgProps & { drawing: Drawing; width: number }): ReactNode {
  return (
    <Svg height={drawing.height} {...svgProps}>
      {drawing.paths.map(({ id, ...path }) => path.d !== '' && <Path key={id} testID={id} {...path} />)}
      {drawing.texts.map(({ text, isBold, ...attributes }, index) => (
        <Text key={index} fontFamily={FONT_FAMILIES[isBold ? 'bold' : 'regular']} {...attributes}>
          {text}
        </Text>
      ))}
    </Svg>
  );
}
