export { JoinScreen as default } from '../../../features/reports/join/join-screen.tsx';
