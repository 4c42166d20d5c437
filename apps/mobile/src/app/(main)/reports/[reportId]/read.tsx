export { ReadScreen as default } from '../../../../features/review/read-screen.tsx';
