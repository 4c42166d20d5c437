export { InsurerScreen as default } from '../../../../features/driver-and-vehicle/insurer-screen.tsx';
