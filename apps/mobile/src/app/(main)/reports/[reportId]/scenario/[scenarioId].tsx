export { WhichCarScreen as default } from '../../../../../features/scenario/which-car-screen.tsx';
