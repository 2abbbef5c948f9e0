const HOLDER_MAX_LENGTH = 70;

/** The text of an EPC069-12 QR code, from which a banking app fills in a euro transfer. The payer enters the amount. */
export function transferQrText(account: { holder: string; iban: string }, reference: string): string {
  const [version, utf8, bic, amount, purpose] = ['002', '1', '', '', ''];
  const holder = [...account.holder.replace(/\s+/g, ' ')].slice(0, HOLDER_MAX_LENGTH).join('');
  return ['BCD', version, utf8, 'SCT', bic, holder, account.iban, amount, purpose, reference].join('\n');
}
