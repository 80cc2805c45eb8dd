import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { DraftSummary } from '../../api/logging/draft/draftSummaries';
import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { useMutation } from '../../redux/hooks';
import { discardDraftMutation } from '../../redux/today/todayEndpoints';
import { joinDetails } from '../../utils/text/format';
import { useDeletion } from '../hooks/useDeletion';
import { useTimeLabel } from '../logging/fields/useTimeLabel';
import { useTodayValue } from './useTodayValue';

function LatestDraftNotice({ draft, draftCount }: { draft: DraftSummary; draftCount: number }): ReactNode {
  const { navigate } = useNavigation();
  const discardDraft = useMutation(discardDraftMutation);
  const confirmAndDelete = useDeletion();
  const heading =
    draftCount === 1 ? 'You have an unsaved draft.' : `You have ${draftCount} unsaved drafts. The latest:`;
  const details = joinDetails([draft.title, useTimeLabel(draft.date, draft.time)]);
  const openersByKind: Record<DraftSummary['kind'], () => void> = {
    'day-log': () => navigate('DayLog', { date: draft.date }),
    entry: () => navigate('EntryForm', { entryId: draft.id }),
    fss: () => navigate('FssCheckIn'),
  };
  const deletion = {
    recordName: 'draft',
    message: 'Only what you had not yet saved is deleted.',
    deleteRecord: () => discardDraft(draft),
  };
  return (
    <Notice icon="pencil-line" message={`${heading}\n${details}`}>
      <Button variant="text" label="Resume draft" onPress={openersByKind[draft.kind]} />
      <Button variant="text" label="Delete draft" onPress={() => confirmAndDelete(deletion)} />
    </Notice>
  );
}

export function DraftNotice(): ReactNode {
  const drafts = useTodayValue('drafts');
  return drafts?.[0] && <LatestDraftNotice draft={drafts[0]} draftCount={drafts.length} />;
}
