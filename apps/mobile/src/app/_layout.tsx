export { CrashScreen as ErrorBoundary } from '../features/crash/crash-screen.tsx';
export { RootLayout as default } from '../navigation/root-layout.tsx';
