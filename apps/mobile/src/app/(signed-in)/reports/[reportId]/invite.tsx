export { InviteScreen as default } from '../../../../features/reports/join/invite-screen.tsx';
