export { ResultScreen as default } from '../../../features/damage/result/result-screen.tsx';
