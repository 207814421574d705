import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useDevice } from '@/device/context';
import type { PickedImage } from '@/device/types';
import { useText } from '@/locales/use-text';
import { useMember } from '@/session/use-session';

import { removeDraft, saveDraft, type PhotoDraft } from './photo-draft';
import { PhotoThumbnail } from './photo-thumbnail';
import { usePhotoStorage } from './use-photo-storage';

interface PhotoFieldProps {
  label: string;
  /** The stored photo's file name, to pass to a trip action. */
  value: string | null;
  onChange: (photoFile: string | null) => void;
  error?: string;
  /** Fits beside a text field: one button, without the gallery shortcut. */
  isCompact?: boolean;
  /** Returns what the form needs to reopen if the system destroys the app behind the camera. */
  getDraft: () => PhotoDraft;
}

export function PhotoField({ label, value, onChange, error, isCompact, getDraft }: PhotoFieldProps): ReactElement {
  const { photos } = useText();
  const { camera } = useDevice();
  const storePhoto = usePhotoStorage(onChange);
  const memberId = useMember().id;
  const [isAttaching, setIsAttaching] = useState(false);

  async function takePhoto(): Promise<PickedImage | null> {
    if (await camera.requestPermission()) return camera.takePhoto();
    // A dialog here would still be closing when iOS presents the gallery, and would take the gallery with it.
    showToast('error', photos.cameraDenied);
    return camera.pickFromGallery();
  }

  async function attachPhoto(pickImage: () => Promise<PickedImage | null>): Promise<void> {
    if (isAttaching) return;
    setIsAttaching(true);
    try {
      await saveDraft(memberId, getDraft());
      const image = await pickImage().finally(() => removeDraft(memberId));
      if (image) await storePhoto(image);
    } catch {
      showToast('error', photos.saveFailed);
    }
    setIsAttaching(false);
  }

  if (value) {
    return (
      <View className="flex-row items-center rounded-xl border border-border">
        <PhotoThumbnail entry={{ photoFile: value, photo_key: null }} />
        {!isCompact && (
          <Text variant="label" className="flex-1 px-3">
            {photos.attached}
          </Text>
        )}
        <IconButton icon="delete-outline" label={photos.remove} onPress={() => onChange(null)} />
      </View>
    );
  }

  const cameraButton = (
    <Button
      variant="secondary"
      icon="photo-camera"
      label={label}
      isLoading={isAttaching}
      onPress={() => attachPhoto(takePhoto)}
      className={isCompact ? 'min-h-12 rounded-xl' : 'flex-1'}
    />
  );
  if (isCompact) return cameraButton;

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        {cameraButton}
        <IconButton
          variant="outlined"
          icon="photo-library"
          label={photos.chooseFromGallery}
          onPress={() => attachPhoto(camera.pickFromGallery)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
