import { memo, type ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Chip } from '../../component/form/Chip';
import { WrappingRow } from '../../component/layout/Flex';
import { ListRow } from '../../component/layout/ListRow';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import type { LocalDate } from '../../utils/date/types';
import { formatDayAmount } from '../../utils/dose/formatDose';
import type { DoseRegimen } from '../../utils/dose/types';
import { isCarriedAsPlanned, type DoseChoice, type UnrecordedDay } from '../../utils/taper/unrecordedDays';
import { capitalizeFirstLetter } from '../../utils/text/format';

interface UnrecordedDayRowProps {
  day: UnrecordedDay;
  choice: DoseChoice | undefined;
  onChange(date: LocalDate, choice: DoseChoice | undefined): void;
}

const Choices = styled(WrappingRow)`
  margin-top: 8px;
`;

export const UnrecordedDayRow = memo(function UnrecordedDayRow({
  day,
  choice,
  onChange,
}: UnrecordedDayRowProps): ReactNode {
  const { localDate, planned, carried } = day;
  const title = useDateFormatter().formatRelativeDate(localDate, useToday());
  const hasOneChoice = isCarriedAsPlanned(day);
  const hasTwoDrugs = carried !== null && carried.drug !== planned.drug;

  function renderChip(value: DoseChoice, name: string, regimen: DoseRegimen): ReactNode {
    const isSelected = hasOneChoice ? choice !== undefined : choice === value;
    const label = `${name}: ${hasTwoDrugs ? `${regimen.drug} ` : ''}${formatDayAmount(regimen)}`;
    return (
      <Chip
        role="checkbox"
        label={label}
        accessibleName={`${label}, ${title}`}
        isSelected={isSelected}
        onPress={() => onChange(localDate, isSelected ? undefined : value)}
      />
    );
  }

  return (
    <ListRow title={title} subtitle={hasTwoDrugs ? undefined : capitalizeFirstLetter(planned.drug)}>
      <Choices>
        {renderChip('planned', hasOneChoice ? 'Planned and carried over' : 'Planned', planned)}
        {carried && !hasOneChoice && renderChip('carried', 'Carried over', carried)}
      </Choices>
    </ListRow>
  );
});
