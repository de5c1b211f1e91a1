import type { Coupon } from '@karaoke/domain/contract';
import type { Language } from '@karaoke/domain/vocabulary';

/** The English text is optional. Without it, a coupon reads as the chain typed it. */
function inLanguage(language: Language, japanese: string, english: string | null): string {
  return (language === 'en' && english) || japanese;
}

export function couponTitle(coupon: Pick<Coupon, 'title' | 'titleEn'>, language: Language): string {
  return inLanguage(language, coupon.title, coupon.titleEn);
}

export function couponTerms(coupon: Pick<Coupon, 'terms' | 'termsEn'>, language: Language): string {
  return inLanguage(language, coupon.terms, coupon.termsEn);
}
