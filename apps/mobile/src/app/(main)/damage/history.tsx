export { HistoryScreen as default } from '../../../features/damage-query/history/history-screen.tsx';
