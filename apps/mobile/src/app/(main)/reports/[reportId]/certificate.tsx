export { CertificateScreen as default } from '../../../../features/driver-and-vehicle/certificate-screen.tsx';
