import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Notice } from '../../../component/feedback/Notice';
import { Field } from '../../../component/form/Field';
import { RadioList } from '../../../component/form/RadioList';
import { ListCard } from '../../../component/layout/Card';
import { ListRow, rowStyles } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, usePlatform } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { describePlannedChanges, listOpenQuestions } from '../../../utils/backup/describeRestore';
import type { RestoreChoices, RestorePreview } from '../../../utils/backup/types';
import { getLocalDate } from '../../../utils/date/recordTime';
import { useInvalidSubmit } from '../../recordForm/useInvalidSubmit';
import { DeletedRecordsSection } from './DeletedRecordsSection';
import { FileContentSection } from './FileContentSection';
import { RestoreStep, type RestoreStepProps } from './RestoreStep';
import { RestoredTreatmentSection, TreatmentChangesSection } from './TreatmentChangesSection';

interface PreviewStepProps extends RestoreStepProps {
  fileName: string;
  preview: RestorePreview;
  onChange(choices: RestoreChoices): void;
  onRestore(): void;
}

export function PreviewStep({
  fileName,
  preview,
  failureMessage,
  onBack,
  onChange,
  onRestore,
}: PreviewStepProps): ReactNode {
  const { createdAt, treatmentChanges, questions, omissions, deletedRecords } = preview;
  const { clock } = usePlatform();
  const { formatFullDate } = useDateFormatter();
  const [choices, setChoices] = useState(preview.choices);
  const { invalidSubmitCount, reportInvalidSubmit } = useInvalidSubmit();
  const openQuestions = listOpenQuestions({ questions, choices });
  const isFirstRestore = preview.isNewJournal && deletedRecords.phone.totalCount === 0;
  const isOutcomeKnown = openQuestions.length === 0 && preview.choices.answers === choices.answers;
  const summary =
    listOpenQuestions(preview).length > 0
      ? 'This phone and the backup differ. Choose what is right before you restore.'
      : describePlannedChanges(preview);

  function updateChoices(changes: Partial<RestoreChoices>): void {
    const nextChoices = { ...choices, ...changes };
    setChoices(nextChoices);
    onChange(nextChoices);
  }
  return (
    // A new key scrolls back to the top, where a failure is shown.
    <RestoreStep
      key={failureMessage}
      actionLabel="Restore"
      onAction={openQuestions.length > 0 ? reportInvalidSubmit : onRestore}
      isActionDisabled={preview.choices !== choices}
      invalidSubmitCount={invalidSubmitCount}
      onBack={onBack}
    >
      <ListCard>
        <ListRow
          icon="file-check"
          title={`Made on ${formatFullDate(getLocalDate(createdAt, clock))}`}
          subtitle={fileName}
        />
      </ListCard>
      {failureMessage ? <Notice isError message={failureMessage} /> : !isFirstRestore && <Notice message={summary} />}
      {questions.map(question => (
        <Field
          key={question.id}
          label={question.title}
          error={invalidSubmitCount > 0 && openQuestions.includes(question) ? 'Choose one.' : undefined}
        >
          <RadioList
            label={question.title}
            options={question.options}
            value={choices.answers[question.id] ?? null}
            onChange={answer => updateChoices({ answers: { ...choices.answers, [question.id]: answer } })}
          />
        </Field>
      ))}
      {(['backup', 'phone'] as const).map(side => (
        <DeletedRecordsSection
          key={side}
          side={side}
          {...deletedRecords[side]}
          selection={choices.selections[side]}
          onChange={selection => updateChoices({ selections: { ...choices.selections, [side]: selection } })}
        />
      ))}
      {isOutcomeKnown && !isFirstRestore && <TreatmentChangesSection changes={treatmentChanges} />}
      {isOutcomeKnown && omissions.length > 0 && (
        <Section title="Combined or left out">
          <PagedListCard
            items={omissions}
            pluralNoun="changes"
            renderItem={(omission, index) => (
              <View key={index} style={rowStyles.frame}>
                <Text variant="control">{omission}</Text>
              </View>
            )}
          />
        </Section>
      )}
      <FileContentSection {...preview} />
      {isFirstRestore && <RestoredTreatmentSection changes={treatmentChanges} />}
    </RestoreStep>
  );
}
