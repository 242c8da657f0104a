import { Alert } from 'react-native';

export interface Message {
  title: string;
  message: string;
}

export interface Confirmation extends Message {
  confirmLabel: string;
  cancelLabel: string;
  destructive: boolean;
}

export interface Dialogs {
  tell(message: Message): void;
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export const nativeDialogs: Dialogs = {
  tell: ({ title, message }) => Alert.alert(title, message),

  confirm: ({ title, message, confirmLabel, cancelLabel, destructive }) =>
    new Promise((resolve) => {
      const decline = (): void => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: decline },
          {
            text: confirmLabel,
            style: destructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: decline },
      );
    }),
};
