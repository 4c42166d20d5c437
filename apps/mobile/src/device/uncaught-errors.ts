/**
 * Hears of errors and promise rejections that nothing caught. It calls back before React Native
 * shows the error or ends the app, so the listener cannot wait.
 */
export type OnUncaughtError = (listener: (error: unknown) => void) => void;

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, rejection: unknown) => void;
  }): void;
};

export const onPhoneUncaughtError: OnUncaughtError = (listener) => {
  const reactNativeHandler = ErrorUtils.getGlobalHandler();
  function handle(error: unknown, isFatal?: boolean): void {
    listener(error);
    reactNativeHandler(error, isFatal);
  }
  ErrorUtils.setGlobalHandler(handle);
  // React Native turns this on in development builds only.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, rejection) => handle(rejection, false),
  });
};
