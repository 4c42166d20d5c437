export { OtherDriverScreen as default } from '../../../../features/join/other-driver-screen.tsx';
