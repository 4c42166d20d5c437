import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../session/runtime.ts';

/** Apart from the sync loop, so that an error report never delays a driver's report. */
export function useCrashSending(): void {
  const { auth, crashes, device } = useRuntime();
  const session = useStore(auth.session);

  useEffect(() => {
    if (!session) return;
    const send = (): void => void crashes.send(session.api);
    send();
    const stops = [crashes.waiting.subscribe(send), device.network.onChanceToSync(send)];
    return () => stops.forEach((stop) => stop());
  }, [crashes, device, session]);
}
