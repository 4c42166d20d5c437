export { ReadScreen as default } from '../../../../features/reports/review/read-screen.tsx';
