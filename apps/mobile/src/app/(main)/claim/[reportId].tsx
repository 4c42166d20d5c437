export { ReportsScreen as default } from '../../../features/my-reports/reports-screen.tsx';
