export { InsurerScreen as default } from '../../../../features/reports/details/insurer-screen.tsx';
