import { HolidaysInput } from '@karaoke/domain/contract';
import type { ReactNode } from 'react';
import { Rows, Text } from '../parts/inputs';
import { ChainScreen } from './ChainScreen';

export function HolidaysScreen(): ReactNode {
  return (
    <ChainScreen subject="holidays" schema={HolidaysInput}>
      <Rows source="holidays">
        <Text source="date" placeholder="2027/8/13" />
        <Text source="name" />
      </Rows>
    </ChainScreen>
  );
}
