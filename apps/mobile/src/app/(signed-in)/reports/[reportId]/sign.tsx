export { SignScreen as default } from '../../../../features/reports/one-phone/sign-screen.tsx';
