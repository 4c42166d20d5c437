export { ReceiptScreen as default } from '../../../../features/reports/one-phone/receipt-screen.tsx';
