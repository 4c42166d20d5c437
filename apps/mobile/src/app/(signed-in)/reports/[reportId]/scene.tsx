export { SceneScreen as default } from '../../../../features/reports/start/scene-screen.tsx';
