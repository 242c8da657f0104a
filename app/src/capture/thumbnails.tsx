import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { Photo } from '../device/photo-files';
import { useSheetStyle } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { layout, Row } from '../ui/stack';
import { radius, space } from '../ui/theme';

interface ThumbnailsProps {
  photos: Photo[];
  onRemove?(photo: Photo): void;
}

export function Thumbnails({ photos, onRemove }: ThumbnailsProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheetStyle();
  return (
    <Row gap="sm">
      {photos.map((photo, index) => (
        <View key={photo.id} style={[sheet, styles.thumbnail]}>
          <Image
            role="img"
            alt={t('capture.photo', { number: index + 1 })}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={layout.fill}
          />
          {onRemove && (
            <View style={[sheet, styles.remove]}>
              <IconButton
                icon="close"
                color="ink"
                label={t('capture.removePhoto', { number: index + 1 })}
                onPress={() => onRemove(photo)}
              />
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, height: 180, overflow: 'hidden' },
  remove: { position: 'absolute', top: space.xs, right: space.xs, borderRadius: radius.round },
});
