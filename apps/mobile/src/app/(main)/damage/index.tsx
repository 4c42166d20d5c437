export { QueryScreen as default } from '../../../features/damage-query/query/query-screen.tsx';
