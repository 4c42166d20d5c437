export { ReceiptScreen as default } from '../../../../features/one-phone/receipt-screen.tsx';
