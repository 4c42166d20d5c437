export { OneSidedScreen as default } from '../../../../features/reports/ways-out/one-sided-screen.tsx';
