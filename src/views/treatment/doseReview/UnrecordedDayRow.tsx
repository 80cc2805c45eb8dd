import { memo, type ReactNode } from 'react';

import { Card } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Column, SplitRow } from '../../../component/layout/Flex';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import type { LocalDate } from '../../../utils/date/types';
import { capitalizeFirstLetter } from '../../../utils/text/format';
import type { DoseRegimen } from '../../../utils/treatment/dose/types';
import { type DoseChoice, isCarriedAsPlanned, type UnrecordedDay } from '../../../utils/treatment/taper/unrecordedDays';
import { DoseOption } from './DoseOption';

interface UnrecordedDayRowProps {
  day: UnrecordedDay;
  choice: DoseChoice | undefined;
  onChange(date: LocalDate, choice: DoseChoice | undefined): void;
}

export const UnrecordedDayRow = memo(function UnrecordedDayRow({
  day,
  choice,
  onChange,
}: UnrecordedDayRowProps): ReactNode {
  const { localDate, planned, carried } = day;
  const dateText = useDateFormatter().formatRelativeDate(localDate, useToday());
  const hasOneOption = isCarriedAsPlanned(day);
  const hasTwoDrugs = carried !== null && carried.drug !== planned.drug;
  // A drug's name does not fit half of the row.
  const OptionLayout = hasTwoDrugs ? Column : EqualColumns;

  function renderOption(value: DoseChoice, caption: string, regimen: DoseRegimen): ReactNode {
    const isSelected = hasOneOption ? choice !== undefined : choice === value;
    return (
      <DoseOption
        caption={caption}
        regimen={regimen}
        shouldNameDrug={hasTwoDrugs}
        dateText={dateText}
        isSelected={isSelected}
        onPress={() => onChange(localDate, isSelected ? undefined : value)}
      />
    );
  }

  return (
    <Card $gap={8}>
      <SplitRow>
        <Text variant="label">{dateText}</Text>
        {!hasTwoDrugs && <Text variant="secondary">{capitalizeFirstLetter(planned.drug)}</Text>}
      </SplitRow>
      <OptionLayout>
        {renderOption('planned', hasOneOption ? 'Planned and carried over' : 'Planned', planned)}
        {carried && !hasOneOption && renderOption('carried', 'Carried over', carried)}
      </OptionLayout>
    </Card>
  );
});
