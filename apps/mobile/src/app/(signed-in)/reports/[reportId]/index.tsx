export { DetailScreen as default } from '../../../../features/reports/detail/detail-screen.tsx';
