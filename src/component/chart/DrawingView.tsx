import type { ReactNode } from 'react';
import { Path, Text, TSpan } from 'react-native-svg';

import type { Drawing } from '../../utils/insights/drawing/shapes';
import { FONT_FAMILIES } from '../../utils/tokens/metrics';
import { DrawingSurface, type DrawingSurfaceProps } from './DrawingSurface';

interface DrawingViewProps extends Omit<DrawingSurfaceProps, 'height'> {
  drawing: Drawing;
  /** Defaults to the height of `drawing`. */
  height?: '100%';
}

/** All texts are spans of one `Text`, because each `Text` is two native views. */
export function DrawingView({ drawing, ...svgProps }: DrawingViewProps): ReactNode {
  return (
    <DrawingSurface height={drawing.height} {...svgProps}>
      {drawing.paths.map(({ id, ...path }) => path.d !== '' && <Path key={id} testID={id} {...path} />)}
      {drawing.texts.length > 0 && (
        <Text fontFamily={FONT_FAMILIES.regular}>
          {drawing.texts.map(({ text, isBold, ...attributes }, index) => (
            <TSpan key={index} {...(isBold && { fontFamily: FONT_FAMILIES.bold })} {...attributes}>
              {text}
            </TSpan>
          ))}
        </Text>
      )}
    </DrawingSurface>
  );
}
