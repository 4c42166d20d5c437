export { CameraScreen as default } from '../../../../features/reports/media/camera/camera-screen.tsx';
