export { ScenarioScreen as default } from '../../../../../features/scenario/scenario-screen.tsx';
