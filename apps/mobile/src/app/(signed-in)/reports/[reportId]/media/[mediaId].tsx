export { ViewerScreen as default } from '../../../../../features/reports/media/viewer/viewer-screen.tsx';
