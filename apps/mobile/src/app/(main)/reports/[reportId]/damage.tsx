export { DamageScreen as default } from '../../../../features/sketch/damage-screen.tsx';
