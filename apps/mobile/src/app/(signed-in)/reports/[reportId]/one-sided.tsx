export { OneSidedScreen as default } from '../../../../features/overview/one-sided-screen.tsx';
