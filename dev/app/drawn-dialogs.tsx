import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { Confirmation, Dialogs, Message } from '../../app/src/device/dialogs';
import { Button } from '../../app/src/ui/button';
import { Card } from '../../app/src/ui/card';
import { Text } from '../../app/src/ui/text';
import { space } from '../../app/src/ui/theme';

type Dialog = Message & Partial<Confirmation>;

/** Stands in for native alerts, which neither a browser nor a screen test can show. */
export function createDrawnDialogs(): { dialogs: Dialogs; DialogHost(): ReactElement | null } {
  const waiting = createStore<(Dialog & { resolve(isConfirmed: boolean): void })[]>(() => []);

  const show = (dialog: Dialog): Promise<boolean> =>
    new Promise((resolve) => waiting.setState((earlier) => [...earlier, { ...dialog, resolve }], true));

  function DialogHost(): ReactElement | null {
    const [dialog, ...later] = useStore(waiting);
    if (!dialog) return null;

    const answer = (isConfirmed: boolean): void => {
      waiting.setState(later, true);
      dialog.resolve(isConfirmed);
    };
    return (
      <View role="alertdialog" aria-modal style={[StyleSheet.absoluteFill, styles.scrim]}>
        <Card>
          <Text variant="heading">{dialog.title}</Text>
          <Text>{dialog.message}</Text>
          <Button
            kind={dialog.destructive ? 'danger' : 'primary'}
            label={dialog.confirmLabel ?? 'OK'}
            onPress={() => answer(true)}
          />
          {dialog.cancelLabel && (
            <Button kind="secondary" label={dialog.cancelLabel} onPress={() => answer(false)} />
          )}
        </Card>
      </View>
    );
  }

  return { dialogs: { tell: (message) => void show(message), confirm: show }, DialogHost };
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'center', padding: space.xxl, backgroundColor: '#00000080' },
});
