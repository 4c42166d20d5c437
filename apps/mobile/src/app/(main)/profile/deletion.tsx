export { DeletionScreen as default } from '../../../features/profile/deletion-screen.tsx';
