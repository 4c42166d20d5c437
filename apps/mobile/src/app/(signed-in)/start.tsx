export { StartScreen as default } from '../../features/reports/start/start-screen.tsx';
