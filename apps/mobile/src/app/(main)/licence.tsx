export { LicenceScreen as default } from '../../features/profile/licence-screen.tsx';
