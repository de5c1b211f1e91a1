/** Hyphens, minus signs and the long-vowel mark, which Japanese keyboards all offer for "-". */
const SEPARATORS = /[\s\-\u00AD\u200B\u2010-\u2015\u2212\u2500\u30FC]/g;

/** Full-width forms become half-width, and outer spaces go. */
export function halfWidth(typed: string): string {
  return typed.normalize('NFKC').trim();
}

/** A code or number as typed, without its spaces and dashes. */
export function compact(typed: string): string {
  return halfWidth(typed).replace(SEPARATORS, '');
}

/** Makes names comparable whatever their width, case, spacing or kana. */
export function searchKey(typed: string): string {
  return halfWidth(typed)
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - 0x60));
}
