import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useApi } from '@/api/context';
import { Icon } from '@/components/ui/icon';
import { useDevice } from '@/device/context';
import { useText } from '@/locales/use-text';
import type { TimelineEntry } from '@/outbox/overlay-timeline';

import { PhotoViewer } from './photo-viewer';

interface PhotoThumbnailProps {
  entry: Pick<TimelineEntry, 'photoFile' | 'photo_key'>;
}

/** Shows an entry's photo, from the phone until it is uploaded, and opens it full screen. */
export function PhotoThumbnail({ entry: { photoFile, photo_key } }: PhotoThumbnailProps): ReactElement | null {
  const { photos } = useText();
  const api = useApi();
  const { photoFiles } = useDevice();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  const source = useMemo(() => {
    if (photoFile) return { uri: photoFiles.getUri(photoFile) };
    return photo_key ? api.getPhotoSource(photo_key) : null;
  }, [photoFile, photo_key, photoFiles, api]);
  if (!source) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={photos.view}
        onPress={() => setIsViewerOpen(true)}
        className="h-12 w-12 items-center justify-center overflow-hidden rounded-[10px] bg-muted-tint active:opacity-70"
      >
        <Icon name="image" color="muted" />
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel={photos.photo}
          style={StyleSheet.absoluteFill}
        />
      </Pressable>
      {isViewerOpen && <PhotoViewer source={source} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
