import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { useIsPremium, useLimits } from '../account/use-me';
import type { Photo } from '../device/photo-files';
import { useStack } from '../navigation/routes';
import { Button } from '../ui/button';
import { Card, useSheetStyle } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { NotebookPicture } from '../ui/notebook-picture';
import { Notice } from '../ui/notice';
import { Column, layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { radius, space } from '../ui/theme';
import type { CapturePhotos } from './use-photos';

export function PhotoTray({ capture }: { capture: CapturePhotos }): ReactElement {
  const { photos, problem, add, remove } = capture;
  const { t } = useTranslation();
  const navigation = useStack();
  const isPremium = useIsPremium();
  const hasRoom = photos.length < useLimits().photos;

  const sources = (
    <Row wrap gap="sm">
      <Button
        kind={photos.length === 0 ? 'primary' : 'secondary'}
        icon="camera-outline"
        label={t('capture.camera')}
        onPress={() => add('camera')}
        style={layout.share}
      />
      <Button
        kind="secondary"
        icon="images-outline"
        label={t('capture.gallery')}
        onPress={() => add('gallery')}
        style={layout.share}
      />
    </Row>
  );

  return (
    <Column gap="sm">
      {photos.length === 0 ? (
        <Card>
          <NotebookPicture icon="camera" />
          <Text variant="small" color="inkSoft" centered>
            {t('capture.tip')}
          </Text>
          {sources}
        </Card>
      ) : (
        <>
          <Row gap="sm">
            {photos.map((photo, index) => (
              <Thumbnail key={photo.id} photo={photo} number={index + 1} onRemove={() => remove(photo)} />
            ))}
          </Row>
          {hasRoom && sources}
        </>
      )}
      {!hasRoom && !isPremium && (
        <Button
          kind="plain"
          icon="lock-closed-outline"
          label={t('capture.addAnother')}
          onPress={() => navigation.navigate('Upgrade', { reason: 'photos' })}
        />
      )}
      {problem && (
        <Notice tone="wrong" message={t(`capture.problems.${problem}`)}>
          {problem.endsWith('_denied') && (
            <Button kind="plain" label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
          )}
        </Notice>
      )}
    </Column>
  );
}

function Thumbnail({
  photo,
  number,
  onRemove,
}: {
  photo: Photo;
  number: number;
  onRemove(): void;
}): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheetStyle();
  return (
    <View style={[sheet, styles.thumbnail]}>
      <Image
        role="img"
        alt={t('capture.photo', { number })}
        source={{ uri: photo.uri }}
        resizeMode="contain"
        style={layout.fill}
      />
      <View style={[sheet, styles.remove]}>
        <IconButton
          icon="close"
          color="ink"
          label={t('capture.removePhoto', { number })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, height: 180, overflow: 'hidden' },
  remove: { position: 'absolute', top: space.xs, right: space.xs, borderRadius: radius.round },
});
