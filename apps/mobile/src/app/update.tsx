export { UpdateScreen as default } from '../features/update/update-screen.tsx';
