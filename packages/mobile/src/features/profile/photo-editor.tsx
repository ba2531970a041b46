import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '@/api/errors';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { pickImage } from '@/platform/pick-image';
import { showToast } from '@/platform/toast';
import { spacing } from '@/theme';
import { useSavePhoto } from './account-queries';
import { usePhotoRemoval } from './use-photo-removal';

const AVATAR_SIZE = 72;

/** The photo is saved as soon as it is chosen, apart from the form around it. */
export function PhotoEditor({
  name,
  photoUrl,
}: {
  name: string;
  photoUrl: string | null;
}): ReactElement {
  const savePhoto = useSavePhoto();
  const confirmRemoval = usePhotoRemoval();
  const uploadPhoto = (uri: string): void =>
    savePhoto.mutate(uri, { onSuccess: () => showToast('Photo saved') });

  async function choosePhoto(): Promise<void> {
    const uri = await pickImage({ isSquare: true });
    if (uri) uploadPhoto(uri);
  }

  return (
    <Column>
      <Row gap="lg">
        {photoUrl || name.trim() ? (
          <Avatar player={{ name, photoUrl }} size={AVATAR_SIZE} />
        ) : (
          <IconCircle icon="account" size={AVATAR_SIZE} />
        )}
        <Column gap="none" align="flex-start" isFlexible>
          <Button
            variant="text"
            isCompact
            icon="imageAdd"
            title={photoUrl ? 'Change photo' : 'Add photo'}
            isLoading={savePhoto.isPending}
            onPress={choosePhoto}
          />
          {photoUrl ? (
            <Button
              variant="text"
              isCompact
              icon="delete"
              title="Remove photo"
              onPress={confirmRemoval}
            />
          ) : (
            <Text variant="caption" color="textSecondary" style={styles.hint}>
              Optional. It helps players find you in the hall.
            </Text>
          )}
        </Column>
      </Row>
      {savePhoto.isError && (
        <Notice
          tone="danger"
          icon="error"
          title="Photo not saved"
          text={getErrorMessage(savePhoto.error)}
          action={
            <Button
              variant="danger"
              isCompact
              title="Retry"
              onPress={() => uploadPhoto(savePhoto.variables)}
            />
          }
        />
      )}
    </Column>
  );
}

// The hint starts at the icon of the text button above it.
const styles = StyleSheet.create({ hint: { marginLeft: spacing.xs + 2 } });
