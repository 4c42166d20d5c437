export { ReviewScreen as default } from '../../../../features/reports/review/review-screen.tsx';
