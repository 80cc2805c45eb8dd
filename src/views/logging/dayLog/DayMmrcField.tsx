import { type ReactNode, useState } from 'react';

import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { Text } from '../../../component/theme/Text';
import { getDayMmrc } from '../../../utils/logging/dayLog/dayLogDraft';
import { isMmrcAsked } from '../../../utils/logging/dayLog/dayLogSubmission';
import { MMRC_WORDING } from '../../../utils/logging/scales/scaleWording';
import { MmrcField } from '../fields/MmrcField';
import { useDayLog, useDayLogSelector } from './DayLogProvider';

/** Asks once for all rows that need a grade. A stored or copied grade is collapsed to one line. */
export function DayMmrcField({ error }: { error?: string }): ReactNode {
  const { data, updateDraft } = useDayLog();
  const isAsked = useDayLogSelector(isMmrcAsked);
  const { mmrc } = useDayLogSelector(getDayMmrc);
  const [isExpanded, setIsExpanded] = useState(mmrc === null);
  if (!isAsked) return null;
  if (isExpanded || mmrc === null) {
    return (
      <MmrcField
        value={mmrc}
        lastGrade={data.latestMmrc?.grade ?? null}
        error={error}
        onChange={grade => updateDraft(draft => ({ ...draft, mmrc: grade }))}
      />
    );
  }
  const title = `Breathlessness: grade ${mmrc}`;
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={MMRC_WORDING.grades[mmrc]}
        accessibleName={`Change, ${title}, ${MMRC_WORDING.grades[mmrc]}`}
        trailing={
          <Text variant="label" color="primary">
            Change
          </Text>
        }
        onPress={() => setIsExpanded(true)}
      />
    </ListCard>
  );
}
