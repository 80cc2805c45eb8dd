import { memo, type ReactNode } from 'react';

import type { ExportOverview } from '../../api/export/loadExportOverview';
import { createOptions } from '../../component/form/options';
import { SegmentedControl } from '../../component/form/SegmentedControl';
import { TextField } from '../../component/form/TextField';
import { Section } from '../../component/layout/Section';
import { MAX_NAME_LENGTH } from '../../utils/care/profile/profileForm';
import type { PaperSize } from '../../utils/export/paper';
import { resolveChartedSymptomIds } from '../../utils/export/prioritySymptoms';
import type { ReportOptions } from '../../utils/export/types';
import { SymptomChips } from '../insights/SymptomChips';
import { SectionSwitches } from './SectionSwitches';

const PAPER_OPTIONS = createOptions<PaperSize>({ A4: 'A4', Letter: 'Letter' });

export type PdfOptions = Omit<ReportOptions, 'range' | 'visit'>;

interface PdfOptionFieldsProps {
  overview: ExportOverview;
  options: Omit<PdfOptions, 'photoIds'>;
  isForVisit: boolean;
  onChange(changes: Partial<PdfOptions>): void;
}

type SymptomSectionProps = Pick<ExportOverview, 'symptoms'> &
  Pick<PdfOptions, 'chartedSymptomIds'> &
  Pick<PdfOptionFieldsProps, 'onChange'>;

const SymptomSection = memo(function SymptomSection({
  symptoms,
  chartedSymptomIds,
  onChange,
}: SymptomSectionProps): ReactNode {
  if (symptoms.length === 0) return null;
  return (
    <Section title="Symptoms to chart">
      <SymptomChips
        symptoms={symptoms}
        chosenIds={resolveChartedSymptomIds(symptoms, chartedSymptomIds)}
        onChange={ids => onChange({ chartedSymptomIds: ids })}
      />
    </Section>
  );
});

export function PdfOptionFields({ overview, options, isForVisit, onChange }: PdfOptionFieldsProps): ReactNode {
  return (
    <>
      <SymptomSection symptoms={overview.symptoms} chartedSymptomIds={options.chartedSymptomIds} onChange={onChange} />
      <SectionSwitches
        overview={overview}
        sectionIds={options.sectionIds}
        isInitiallyExpanded={isForVisit}
        onChange={onChange}
      />
      <TextField
        label="Name on the report"
        hint="Optional. Firn keeps it in your profile. Clear it to leave it off this report."
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={options.patientName}
        onChange={patientName => onChange({ patientName })}
      />
      <Section title="Paper size">
        <SegmentedControl
          label="Paper size"
          options={PAPER_OPTIONS}
          value={options.paperSize}
          onChange={paperSize => onChange({ paperSize })}
        />
      </Section>
    </>
  );
}
