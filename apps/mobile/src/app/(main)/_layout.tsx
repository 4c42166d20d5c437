export { MainLayout as default } from '../../navigation/main-layout.tsx';

// A screen opened by a link has Home behind it.
export const unstable_settings = { anchor: 'index' };
