export { OnePhoneScreen as default } from '../../../../features/one-phone/one-phone-screen.tsx';
