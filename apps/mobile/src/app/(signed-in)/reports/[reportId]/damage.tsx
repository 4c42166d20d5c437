export { DamageScreen as default } from '../../../../features/reports/sketch/damage-screen.tsx';
