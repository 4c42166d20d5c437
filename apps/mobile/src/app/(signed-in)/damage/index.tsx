export { QueryScreen as default } from '../../../features/damage/query/query-screen.tsx';
