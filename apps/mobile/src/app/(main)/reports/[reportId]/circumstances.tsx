export { CircumstancesScreen as default } from '../../../../features/circumstances/circumstances-screen.tsx';
