export { WhichCarScreen as default } from '../../../../../features/reports/scenario/which-car-screen.tsx';
