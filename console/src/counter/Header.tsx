import { colors, radii } from '@karaoke/client/tokens';
import { Box, Button, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { AccountControls } from '../components/AccountControls';
import { useSession } from '../session/store';
import { useBranch } from './queries';
import { useWords } from './wording';

const TABS = { floor: '/', bookings: '/bookings', paid: '/paid', summary: '/summary' } as const;

const pill = {
  px: 2,
  borderRadius: `${radii.sheet}px`,
  whiteSpace: 'nowrap',
  bgcolor: colors.tintLight,
  border: `1px solid ${colors.tintBorder}`,
  '&.active': { bgcolor: colors.brand, borderColor: colors.brand, color: colors.onBrand },
};

export function Header(): ReactNode {
  const t = useWords();
  const shell = useTranslation().t;
  const staff = useSession((session) => session.staff);
  const branch = useBranch();
  return (
    <Stack
      component="header"
      direction="row"
      sx={{
        px: 2,
        py: 1,
        columnGap: 2,
        flexWrap: 'wrap',
        alignItems: 'center',
        bgcolor: colors.card,
        borderBottom: 1,
        borderColor: 'divider',
      }}
    >
      <Box sx={{ flex: '1 1 120px', minWidth: 0 }}>
        <Typography noWrap sx={{ fontWeight: 800, lineHeight: 1.3 }}>
          {branch.data?.name ?? shell('title')}
        </Typography>
        <Typography noWrap variant="caption" component="p" color="textSecondary">
          {staff && `${staff.login} · ${shell(`roles.${staff.role}`)}`}
        </Typography>
      </Box>
      <Stack component="nav" direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        {(Object.keys(TABS) as (keyof typeof TABS)[]).map((tab) => (
          <Button key={tab} component={NavLink} to={TABS[tab]} end sx={pill}>
            {t(`tabs.${tab}`)}
          </Button>
        ))}
      </Stack>
      <AccountControls />
    </Stack>
  );
}
