export { CameraScreen as default } from '../../../../features/media/camera/camera-screen.tsx';
