export { VehicleScreen as default } from '../../features/profile/vehicle-screen.tsx';
