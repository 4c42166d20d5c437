export { LicenceScreen as default } from '../../features/reports/details/licence-screen.tsx';
