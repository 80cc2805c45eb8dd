import { type ReactNode, useState } from 'react';
import { styled } from 'styled-components/native';

import { Dialog } from '../../component/feedback/Dialog';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { SplitRow } from '../../component/layout/Flex';
import { Text } from '../../component/theme/Text';
import { useListCaptionedPhotosQuery } from '../../redux/export/exportEndpoints';
import { toggleItem } from '../../utils/collection/toggleItem';
import { describePhotoChoice, MAX_REPORT_PHOTO_COUNT } from '../../utils/export/appendixLimits';
import { PhotoTile, TILE_PADDING } from '../logging/photos/PhotoTile';

const PAGE_SIZE = 12;

const Grid = styled.View`
  margin: 0 -${TILE_PADDING}px;
  flex-direction: row;
  flex-wrap: wrap;
`;

const Cell = styled.View`
  width: ${({ theme }) => (theme.isLargeText ? 100 : 50)}%;
`;

interface PhotoChoiceDialogProps {
  photoIds: readonly string[];
  initialChosenIds: readonly string[];
  /** Closing the dialog in any way keeps the choice. */
  onClose(chosenIds: readonly string[]): void;
}

export function PhotoChoiceDialog({ photoIds, initialChosenIds, onClose }: PhotoChoiceDialogProps): ReactNode {
  const [chosenIds, setChosenIds] = useState(initialChosenIds);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = useListCaptionedPhotosQuery(photoIds.slice(0, visibleCount));
  const closeDialog = (): void => onClose(chosenIds);
  const togglePhoto = (id: string): void => setChosenIds(ids => toggleItem(ids, id));
  return (
    <Dialog
      title="Photos in the report"
      isTall
      onClose={closeDialog}
      footer={
        <>
          <SplitRow>
            <Text variant="label" aria-live="polite">
              {describePhotoChoice(chosenIds.length, photoIds.length)}
            </Text>
            {chosenIds.length > 0 ? (
              <Button variant="text" label="Clear" onPress={() => setChosenIds([])} />
            ) : (
              <Button
                variant="text"
                label={
                  photoIds.length > MAX_REPORT_PHOTO_COUNT
                    ? `Choose the latest ${MAX_REPORT_PHOTO_COUNT}`
                    : 'Choose all'
                }
                onPress={() => setChosenIds(photoIds.slice(0, MAX_REPORT_PHOTO_COUNT))}
              />
            )}
          </SplitRow>
          <Button label="Done" onPress={closeDialog} />
        </>
      }
    >
      {photoIds.length > MAX_REPORT_PHOTO_COUNT && (
        <Text variant="secondary">A report holds up to {MAX_REPORT_PHOTO_COUNT} photos.</Text>
      )}
      <QueryResult query={query}>
        {items => (
          <Grid>
            {items.map(item => (
              <Cell key={item.photo.id}>
                <PhotoTile
                  item={item}
                  isSelected={chosenIds.includes(item.photo.id)}
                  onPress={() => togglePhoto(item.photo.id)}
                />
              </Cell>
            ))}
          </Grid>
        )}
      </QueryResult>
      {photoIds.length > visibleCount && (
        <Button variant="text" label="Show more photos" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Dialog>
  );
}
