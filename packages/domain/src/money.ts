const LIRA = new Intl.NumberFormat('tr-TR', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Money is whole kuruş everywhere. It is shown as `18.500,00 ₺`, in either language. */
export function formatMoney(kurus: number): string {
  return `${LIRA.format(kurus / 100)}\u00a0₺`;
}
