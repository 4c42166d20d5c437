export { OnePhoneScreen as default } from '../../../../features/reports/one-phone/one-phone-screen.tsx';
