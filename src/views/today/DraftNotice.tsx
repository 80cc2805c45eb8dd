import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { useDiscardDraftMutation, useListDraftsQuery } from '../../redux/logging/entryEndpoints';
import type { EntryDraft } from '../../utils/logging/entry/entryDraft';
import { joinDetails } from '../../utils/text/format';
import { useDeletion } from '../hooks/useDeletion';
import { useRecordTimeLabel } from '../logging/entryForm/useRecordTimeLabel';

function LatestDraftNotice({ draft, draftCount }: { draft: EntryDraft; draftCount: number }): ReactNode {
  const { navigate } = useNavigation();
  const [discardDraft] = useDiscardDraftMutation();
  const confirmAndDelete = useDeletion();
  const heading =
    draftCount === 1 ? 'You have an unsaved draft.' : `You have ${draftCount} unsaved drafts. The latest:`;
  const details = joinDetails([draft.symptom?.name, useRecordTimeLabel(draft.time)]);
  const deletion = {
    recordName: 'draft',
    message: 'Only what you had not yet saved is deleted.',
    deleteRecord: () => discardDraft(draft.id).unwrap(),
  };
  return (
    <Notice icon={PencilLine} message={`${heading}\n${details}`}>
      <Button variant="text" label="Resume draft" onPress={() => navigate('EntryForm', { entryId: draft.id })} />
      <Button variant="text" label="Delete draft" onPress={() => confirmAndDelete(deletion)} />
    </Notice>
  );
}

export function DraftNotice(): ReactNode {
  // Storing a draft invalidates no tag, so the list is reread when Today remounts after a render error.
  const { data: drafts = [] } = useListDraftsQuery(undefined, { refetchOnMountOrArgChange: true });
  return drafts[0] && <LatestDraftNotice draft={drafts[0]} draftCount={drafts.length} />;
}
