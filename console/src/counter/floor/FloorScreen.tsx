import { formatDay } from '@karaoke/client/format';
import type { Floor } from '@karaoke/domain/contract';
import { sumOf } from '@karaoke/domain/sum';
import AddRounded from '@mui/icons-material/AddRounded';
import { Button, Stack, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useLanguage } from '../../i18n';
import { FigureTiles } from '../../components/FigureTiles';
import { Loaded } from '../../components/Loaded';
import { useFloor } from '../queries';
import { useWords } from '../wording';
import { OpenBillDialog } from './OpenBillDialog';
import { CardGrid, FreeRoomCard, OpenBillCard } from './RoomCards';

function Rooms({ floor: { businessDate, rooms, bills } }: { floor: Floor }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const [opening, setOpening] = useState<{ roomId?: string } | null>(null);
  const roomless = bills.filter((bill) => !rooms.some((room) => room.billId === bill.id));
  const singing = bills.filter((bill) => !bill.checkedOut);
  return (
    <Stack spacing={1.5}>
      <Stack direction="row" sx={{ gap: 1.5, alignItems: 'center' }}>
        <Typography variant="h1">{t('tabs.floor')}</Typography>
        <Typography color="textSecondary" sx={{ flex: 1 }}>
          {formatDay(businessDate, language)}
        </Typography>
        <Button variant="contained" startIcon={<AddRounded />} onClick={() => setOpening({})}>
          {t('floor.newBill')}
        </Button>
      </Stack>
      <FigureTiles
        figures={[
          [t('floor.freeRooms'), `${rooms.filter((room) => !room.billId).length} / ${rooms.length}`],
          [t('floor.guestsIn'), String(sumOf(singing, (bill) => bill.guests))],
          [t('floor.waitingToPay'), String(bills.length - singing.length)],
        ]}
      />
      {roomless.length > 0 && (
        <>
          <Typography variant="h2">{t('floor.otherBills')}</Typography>
          <CardGrid>
            {roomless.map((bill) => (
              <OpenBillCard key={bill.id} bill={bill} />
            ))}
          </CardGrid>
          <Typography variant="h2">{t('floor.rooms')}</Typography>
        </>
      )}
      <CardGrid>
        {rooms.map((room) => {
          const bill = bills.find(({ id }) => id === room.billId);
          if (bill) return <OpenBillCard key={room.name} bill={bill} room={room} />;
          return (
            <FreeRoomCard key={room.name} room={room} onPress={() => setOpening({ roomId: room.name })} />
          );
        })}
      </CardGrid>
      {opening && <OpenBillDialog rooms={rooms} roomId={opening.roomId} onClose={() => setOpening(null)} />}
    </Stack>
  );
}

export function FloorScreen(): ReactNode {
  return <Loaded query={useFloor()}>{(floor) => <Rooms floor={floor} />}</Loaded>;
}
