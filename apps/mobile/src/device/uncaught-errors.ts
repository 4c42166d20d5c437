/** Calls back before React Native shows the error or ends the app, so the listener cannot wait. */
export type OnUncaughtError = (listener: (error: unknown) => void) => void;

export const onPhoneUncaughtError: OnUncaughtError = (listener) => {
  const reactNativeHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    reactNativeHandler(error, isFatal);
  });
};
