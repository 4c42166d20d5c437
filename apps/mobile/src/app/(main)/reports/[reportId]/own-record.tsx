export { OwnRecordScreen as default } from '../../../../features/own-record/own-record-screen.tsx';
