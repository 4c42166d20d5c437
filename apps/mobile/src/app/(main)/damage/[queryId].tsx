export { ResultScreen as default } from '../../../features/damage-query/result/result-screen.tsx';
