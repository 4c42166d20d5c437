export { IdentityScreen as default } from '../../../../features/reports/one-phone/identity-screen.tsx';
