import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { Button } from '../../../component/form/Button';
import { SplitRow } from '../../../component/layout/Flex';
import { LoadingScreen } from '../../../component/layout/LoadingScreen';
import { FixedScreen, Screen } from '../../../component/layout/Screen';
import { Text } from '../../../component/theme/Text';
import { useListPhotoOrgansQuery } from '../../../redux/logging/photoEndpoints';
import type { OrganFilter } from '../../../utils/logging/entry/organs';
import type { TimelinePhoto } from '../../../utils/logging/photo/timeline';
import type { RootScreenProps } from '../../routes/routeParams';
import { OrganFilterBar } from './OrganFilterBar';
import { PhotoComparison } from './PhotoComparison';
import { PhotoGrid } from './PhotoGrid';
import { TimelinePhotoViewer } from './TimelinePhotoViewer';

const TITLE = 'Photos';

function PhotoTimeline({ organs, onBack }: { organs: readonly OrganFilter[]; onBack(): void }): ReactNode {
  const [chosenOrgan, setChosenOrgan] = useState<OrganFilter | null>(null);
  const [viewedItem, setViewedItem] = useState<TimelinePhoto | null>(null);
  const [selection, setSelection] = useState<TimelinePhoto[] | null>(null);
  // An edit can remove the last photo of the chosen organ.
  const organ = organs.find(candidate => candidate === chosenOrgan) ?? null;

  function openOrSelectPhoto(item: TimelinePhoto): void {
    if (!selection) setViewedItem(item);
    else setSelection(selection[0]?.photo.id === item.photo.id ? [] : [...selection.slice(0, 1), item]);
  }

  const footer = selection ? (
    <SplitRow>
      <Text variant="control" weight="semibold" aria-live="assertive">
        {selection.length === 0 ? 'Choose two photos' : 'Choose one more'}
      </Text>
      <Button variant="secondary" label="Cancel" onPress={() => setSelection(null)} />
    </SplitRow>
  ) : (
    <Button label="Compare" icon="columns-2" onPress={() => setSelection([])} />
  );
  return (
    <FixedScreen title={TITLE} footer={footer} onBack={onBack}>
      <OrganFilterBar organs={organs} value={organ} onChange={setChosenOrgan} />
      <PhotoGrid key={organ} organ={organ} selection={selection} onPress={openOrSelectPhoto} />
      {viewedItem && <TimelinePhotoViewer item={viewedItem} onClose={() => setViewedItem(null)} />}
      {selection?.length === 2 && (
        // The first photo stays selected, so that one tap compares it with another.
        <PhotoComparison items={selection} onClose={() => setSelection(selection.slice(0, 1))} />
      )}
    </FixedScreen>
  );
}

export function PhotosScreen({ navigation: { goBack, navigate } }: RootScreenProps<'Photos'>): ReactNode {
  const query = useListPhotoOrgansQuery();
  if (!query.data) return <LoadingScreen title={TITLE} query={query} onBack={goBack} />;
  if (query.data.length > 0) return <PhotoTimeline organs={query.data} onBack={goBack} />;
  return (
    <Screen title={TITLE} onBack={goBack}>
      <EmptyState
        icon="images"
        title="No photos yet."
        message="Photos that you add to an entry appear here, by organ and date."
      >
        <Button variant="secondary" label="Log symptom" onPress={() => navigate('EntryForm')} />
      </EmptyState>
    </Screen>
  );
}
