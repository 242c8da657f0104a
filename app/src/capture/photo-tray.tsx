import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useIsPremium, useLimits } from '../account/use-me';
import { useStack } from '../navigation/routes';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { NotebookPicture } from '../ui/notebook-picture';
import { Notice } from '../ui/notice';
import { Column, layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { Thumbnails } from './thumbnails';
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
          <Thumbnails photos={photos} onRemove={remove} />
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
