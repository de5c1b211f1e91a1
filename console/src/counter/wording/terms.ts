import { formatTime, formatYen } from '@karaoke/client/format';
import type { Bill, RoomLine } from '@karaoke/domain/contract';
import { i18n } from '../../i18n';
import { endOf } from '../bill/stay-rows';
import type { Figure } from '../parts/Figures';
import { words } from '.';

export function describeRoom(roomId: string | null): string {
  return roomId === null ? words('noRoom') : words('room', { name: roomId });
}

export function describeMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return words('length.minutes', { minutes });
  return words(minutes === 0 ? 'length.hours' : 'length.both', { hours, minutes });
}

/** Which price applied, and the sum behind the line. Where guests came and went, it says whose it is. */
export function describeRoomLine(line: RoomLine, { stays }: Bill): { label: string; detail: string } {
  const stay = stays.length > 1 ? stays[line.stay] : undefined;
  const band = `${i18n.t(`dayTypes.${line.dayType}`)} ${line.bandStart}–${line.bandEnd}`;
  const sum = words(`charges.sum.${line.unit}`, {
    price: formatYen(line.priceYen),
    units: words('charges.units', { count: line.units }),
    guests: words('guests', { count: line.guests }),
  });
  const end = stay && endOf(stay, stays);
  const whose = stay && { from: formatTime(stay.startedAt), until: end ? formatTime(end) : '' };
  return {
    label: line.unit === 'freeTime' ? words('charges.freeTime', { band }) : band,
    detail: whose ? words('charges.ofStay', { sum, ...whose }) : sum,
  };
}

export function describeDue(yen: number, isDifference: boolean): Figure {
  const collect = isDifference ? 'pay.toCollect' : 'pay.due';
  return [words(yen < 0 ? 'pay.toRefund' : collect), formatYen(Math.abs(yen))];
}

export function tenderFigures({ payment }: Bill): Figure[] {
  return (payment?.tenders ?? []).map(({ tender, yen }) => [words(`tenders.${tender}`), formatYen(yen)]);
}

/** How a bill was paid, as the receipt and the screen beside it both show it. */
export function paymentFigures(bill: Bill): Figure[] {
  if (!bill.payment) return [];
  const { pointsUsed, differenceYen, cashReceivedYen, changeYen } = bill.payment;
  const figure = (label: string, yen: number): Figure => [label, formatYen(yen)];
  return [
    ...(pointsUsed > 0 ? [figure(words('charges.points'), pointsUsed)] : []),
    ...tenderFigures(bill),
    ...(differenceYen === null ? [] : [describeDue(differenceYen, true)]),
    ...(cashReceivedYen === null
      ? []
      : [figure(words('pay.cashReceived'), cashReceivedYen), figure(words('pay.change'), changeYen)]),
  ];
}
