export { DriverAndVehicleScreen as default } from '../../../../features/driver-and-vehicle/driver-and-vehicle-screen.tsx';
