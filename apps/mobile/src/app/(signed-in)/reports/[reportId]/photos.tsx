export { PhotosScreen as default } from '../../../../features/reports/media/photos-screen.tsx';
