export { EmailScreen as default } from '../../../features/profile/email/email-screen.tsx';
