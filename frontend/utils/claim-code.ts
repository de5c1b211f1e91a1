import { CLAIM_ALPHABET, groupCode, normaliseClaimCode, parseClaimCode } from '@karaoke/domain/input/codes';
import { CLAIM } from '@karaoke/domain/limits';
import { i18n } from './i18n';

const WIDE_TEXT = /[^\x20-\x7E]/;

/**
 * The field's text after a key or a paste: tidied and in groups of four. Unfinished full-width text
 * is left alone, because rewriting it in mid-composition makes a Japanese keyboard repeat it.
 */
export function asClaimCodeText(typed: string): string {
  const whole = parseClaimCode(typed);
  if (whole) return groupCode(whole);
  return WIDE_TEXT.test(typed) ? typed : groupCode(normaliseClaimCode(typed));
}

/** Why this text is no claim code. */
export function claimCodeProblem(typed: string): string {
  const characters = [...normaliseClaimCode(typed)];
  const character = characters.find((each) => !CLAIM_ALPHABET.includes(each));
  return character
    ? i18n.t('claim.badCharacter', { character })
    : i18n.t('claim.badLength', { length: CLAIM.codeLength, typed: characters.length });
}
