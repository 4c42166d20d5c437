export { PhotosScreen as default } from '../../../../features/media/photos-screen.tsx';
