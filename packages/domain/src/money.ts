const WHOLE = new Intl.NumberFormat('tr-TR');
const WITH_KURUS = new Intl.NumberFormat('tr-TR', { minimumFractionDigits: 2 });

/** Money is whole kuruş everywhere. It is shown as `18.500 ₺` or `18.500,50 ₺`, in either language. */
export function formatMoney(kurus: number): string {
  return `${(kurus % 100 === 0 ? WHOLE : WITH_KURUS).format(kurus / 100)}\u00a0₺`;
}
