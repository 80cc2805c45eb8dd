import type { ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { Screen } from '../../../component/layout/Screen';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import {
  formatFssMean,
  FSS_ITEM_COUNT,
  getFssTotal,
  isAtFssReference,
  MAX_FSS_RATING,
} from '../../../utils/logging/scales/fss';
import { FSS_WORDING } from '../../../utils/logging/scales/scaleWording';
import type { FssCheckIn } from '../../../utils/logging/scales/types';

const ScorePanel = styled(Card)`
  padding: 28px 16px;
  gap: 4px;
  align-items: center;
`;

/** "Done" is not in the footer, where the second tap of a double tap on Save would close the score unseen. */
export function FssResult({ checkIn, onDone }: { checkIn: FssCheckIn; onDone(): void }): ReactNode {
  const { GradientFill } = usePlatform().components;
  const { cardGradient } = useTheme();
  const total = getFssTotal(checkIn.items);
  return (
    <Screen title="Your FSS score">
      <ScorePanel accessible>
        <GradientFill colors={cardGradient} />
        <Text color="textSecondary">Mean</Text>
        <Text variant="title">{`${formatFssMean(total)} of ${MAX_FSS_RATING}`}</Text>
        <Text align="center">{`Total ${total} of ${FSS_ITEM_COUNT * MAX_FSS_RATING}`}</Text>
      </ScorePanel>
      {isAtFssReference(total) && <Notice message={FSS_WORDING.referenceNote} />}
      <Button label="Done" onPress={onDone} />
      <Text variant="secondary">{FSS_WORDING.credit}</Text>
    </Screen>
  );
}
