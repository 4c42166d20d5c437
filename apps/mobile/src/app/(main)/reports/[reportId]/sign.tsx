export { SignScreen as default } from '../../../../features/one-phone/sign-screen.tsx';
