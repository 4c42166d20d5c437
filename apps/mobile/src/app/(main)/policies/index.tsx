export { PoliciesScreen as default } from '../../../features/policies/policies-screen.tsx';
