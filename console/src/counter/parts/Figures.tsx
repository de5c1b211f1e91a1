import { fontSizes } from '@karaoke/client/tokens';
import { Box } from '@mui/material';
import type { ReactNode } from 'react';

export type Figure = [label: string, value: string];

interface Props {
  rows: (Figure | false | null | undefined)[];
  /** The last row, set large: the one that staff read out. */
  main?: Figure;
}

const row = { display: 'flex', columnGap: 1, justifyContent: 'space-between', alignItems: 'baseline' };
const large = { ...row, fontWeight: 800, '& dd': { fontSize: fontSizes.figure, lineHeight: 1.25 } };

/** Labels and their values. Rows that do not apply are passed as false and left out. */
export function Figures({ rows, main }: Props): ReactNode {
  return (
    <Box
      component="dl"
      sx={{ m: 0, '& dt': { minWidth: 0, overflowWrap: 'anywhere' }, '& dd': { m: 0, flexShrink: 0 } }}
    >
      {[...rows, main].map(
        (figure, index) =>
          figure && (
            <Box key={index} sx={figure === main ? large : row}>
              <dt>{figure[0]}</dt>
              <dd>{figure[1]}</dd>
            </Box>
          ),
      )}
    </Box>
  );
}
