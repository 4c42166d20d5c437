export { PolicyScreen as default } from '../../../features/policies/policy-screen.tsx';
