export { EmergencyScreen as default } from '../../features/start/emergency-screen.tsx';
