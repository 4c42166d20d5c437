export { HistoryScreen as default } from '../../../features/damage/history/history-screen.tsx';
