export { DetailsScreen as default } from '../../../../features/reports/details/details-screen.tsx';
