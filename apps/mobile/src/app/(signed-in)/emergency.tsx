export { EmergencyScreen as default } from '../../features/reports/start/emergency-screen.tsx';
