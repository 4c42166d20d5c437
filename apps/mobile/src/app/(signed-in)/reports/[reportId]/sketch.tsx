export { SketchScreen as default } from '../../../../features/reports/sketch/sketch-screen.tsx';
