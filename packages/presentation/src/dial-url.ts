/** An extension follows a comma, which makes the phone pause before dialling it. */
export function dialUrl(phone: string) {
  return `tel:${phone.replace(/ext|x/i, ',').replace(/[^\d+,]/g, '')}`;
}
