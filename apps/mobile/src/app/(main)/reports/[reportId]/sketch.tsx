export { SketchScreen as default } from '../../../../features/sketch/sketch-screen.tsx';
