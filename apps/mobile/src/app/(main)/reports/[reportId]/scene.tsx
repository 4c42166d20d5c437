export { SceneScreen as default } from '../../../../features/start/scene-screen.tsx';
