export { ScenarioScreen as default } from '../../../../../features/reports/scenario/scenario-screen.tsx';
