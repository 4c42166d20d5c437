export { IdentityScreen as default } from '../../../../features/one-phone/identity-screen.tsx';
