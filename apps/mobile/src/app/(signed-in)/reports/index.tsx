export { ReportsScreen as default } from '../../../features/reports/list/reports-screen.tsx';
