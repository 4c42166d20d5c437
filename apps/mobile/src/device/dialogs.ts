import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  action: string;
  cancel: string;
}

export interface Dialogs {
  /** Asks before something that cannot be undone. */
  confirm(question: Question): Promise<boolean>;
}

export const phoneDialogs: Dialogs = {
  confirm: ({ title, message, action, cancel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancel, style: 'cancel', onPress: () => resolve(false) },
          { text: action, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
