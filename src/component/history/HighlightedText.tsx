import { createContext, type ReactNode, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { useTheme } from 'styled-components/native';

import { splitAtMatches } from '../../utils/text/textMatches';
import { FONT_FAMILIES } from '../../utils/tokens/metrics';

/** The folded terms of the current search. */
export const SearchTermsContext = createContext<readonly string[]>([]);

/** The content of a `Text`, in which each match of the search is bold and shaded. */
export function HighlightedText({ text }: { text: string }): ReactNode {
  const { fill, text: color } = useTheme().severityRamp[1];
  return splitAtMatches(text, useContext(SearchTermsContext)).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={{ fontFamily: FONT_FAMILIES.bold, backgroundColor: fill, color }}>
        {part}
      </NativeText>
    ),
  );
}
