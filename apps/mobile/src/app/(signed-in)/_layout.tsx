export { SignedInLayout as default } from '../../navigation/signed-in-layout.tsx';

// A screen opened by a link has Home behind it.
export const unstable_settings = { anchor: 'index' };
