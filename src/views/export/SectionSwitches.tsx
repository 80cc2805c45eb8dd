import { memo, type ReactNode, useState } from 'react';

import type { ExportOverview } from '../../api/export/loadExportOverview';
import { Button } from '../../component/form/Button';
import { Field } from '../../component/form/Field';
import { SwitchRow } from '../../component/form/SwitchRow';
import { Card, ListCard } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import { Text } from '../../component/theme/Text';
import { describePhotoChoice, validateAppendixSizes } from '../../utils/export/appendixLimits';
import { REPORT_SECTIONS, type SectionGroup, type SectionId } from '../../utils/export/sections';
import type { ReportOptions } from '../../utils/export/types';
import { formatCount } from '../../utils/text/format';
import { PhotoChoiceDialog } from './PhotoChoiceDialog';

interface SectionSwitchesProps {
  overview: ExportOverview;
  sectionIds: readonly SectionId[];
  isInitiallyExpanded: boolean;
  onChange(changes: Partial<Pick<ReportOptions, 'sectionIds' | 'photoIds'>>): void;
}

function PhotoChoiceRow({ overview, onChange }: Pick<SectionSwitchesProps, 'overview' | 'onChange'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title="Choose photos" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PhotoChoiceDialog
          photoIds={overview.photoIds}
          initialChosenIds={overview.chosenPhotoIds}
          onClose={photoIds => {
            onChange({ photoIds });
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}

/** Offers only the sections that have something to print. */
export const SectionSwitches = memo(function SectionSwitches({
  overview,
  sectionIds,
  isInitiallyExpanded,
  onChange,
}: SectionSwitchesProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { appendixSizes, photoIds, chosenPhotoIds } = overview;
  // The diagnosis line has its own switch, which is never collapsed.
  const availableSectionIds = overview.availableSectionIds.filter(id => id !== 'diagnosis');
  const descriptions: Partial<Record<SectionId, string>> = {
    notes: `${formatCount(appendixSizes.noteCount, 'note')}, word for word`,
    eventNotes: `${formatCount(overview.eventNoteCount, 'note')}, word for word`,
    photos: describePhotoChoice(chosenPhotoIds.length, photoIds.length),
  };

  function renderSwitch(id: SectionId, description = descriptions[id]): ReactNode {
    return (
      <SwitchRow
        key={id}
        label={REPORT_SECTIONS[id].label}
        description={description}
        isOn={sectionIds.includes(id)}
        onChange={isOn =>
          onChange({ sectionIds: isOn ? [...sectionIds, id] : sectionIds.filter(otherId => otherId !== id) })
        }
      />
    );
  }

  function renderGroup(title: string, group: SectionGroup): ReactNode {
    const ids = availableSectionIds.filter(id => REPORT_SECTIONS[id].group === group);
    if (ids.length === 0) return null;
    return (
      <Field
        label={title}
        error={validateAppendixSizes(
          appendixSizes,
          ids.filter(id => sectionIds.includes(id)),
        )}
      >
        <ListCard>
          {ids.map(id => renderSwitch(id))}
          {ids.includes('photos') && sectionIds.includes('photos') && (
            <PhotoChoiceRow overview={overview} onChange={onChange} />
          )}
        </ListCard>
      </Field>
    );
  }

  const labels = availableSectionIds
    .filter(id => REPORT_SECTIONS[id].group !== 'appendices' && sectionIds.includes(id))
    .map(id => REPORT_SECTIONS[id].label);
  return (
    <>
      {isExpanded ? (
        <>
          {renderGroup('On page 1', 'firstPage')}
          {renderGroup('On later pages', 'laterPages')}
        </>
      ) : (
        <Section title="Sections">
          <Card>
            <Text variant="secondary">{labels.join(', ') || 'None'}</Text>
            <Button variant="secondary" isCompact label="Choose sections" onPress={() => setIsExpanded(true)} />
          </Card>
        </Section>
      )}
      {renderGroup('At the end', 'appendices')}
      {overview.diagnosisLine !== '' && (
        <Section title="About you">
          <ListCard>{renderSwitch('diagnosis', overview.diagnosisLine)}</ListCard>
        </Section>
      )}
    </>
  );
});
