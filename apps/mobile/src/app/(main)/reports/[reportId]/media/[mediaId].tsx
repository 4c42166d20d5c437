export { ViewerScreen as default } from '../../../../../features/media/viewer/viewer-screen.tsx';
