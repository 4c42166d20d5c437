export { CircumstancesScreen as default } from '../../../../features/reports/circumstances/circumstances-screen.tsx';
