import { formatNumber } from '@karaoke/client/format';
import { i18n } from './i18n';

export function pointsText(points: number): string {
  return i18n.t('common.points', { points: formatNumber(points).replace('-', '−') });
}

export function signedPointsText(points: number): string {
  return (points > 0 ? '+' : '') + pointsText(points);
}

/** `1.0`, `1.2`, `1.25`. */
export function multiplierText(multiplier: number): string {
  return multiplier.toFixed(2).replace(/0$/, '');
}
