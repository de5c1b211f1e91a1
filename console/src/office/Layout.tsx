import { colors } from '@karaoke/client/tokens';
import BadgeOutlined from '@mui/icons-material/BadgeOutlined';
import EventOutlined from '@mui/icons-material/EventOutlined';
import HistoryRounded from '@mui/icons-material/HistoryRounded';
import ImportExportRounded from '@mui/icons-material/ImportExportRounded';
import LocalActivityOutlined from '@mui/icons-material/LocalActivityOutlined';
import PersonSearchOutlined from '@mui/icons-material/PersonSearchOutlined';
import SavingsOutlined from '@mui/icons-material/SavingsOutlined';
import SettingsOutlined from '@mui/icons-material/SettingsOutlined';
import StorefrontOutlined from '@mui/icons-material/StorefrontOutlined';
import WorkspacePremiumOutlined from '@mui/icons-material/WorkspacePremiumOutlined';
import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link, NavLink } from 'react-router';
import { api } from '../api';
import { AccountControls } from '../components/AccountControls';
import { useSession } from '../session/store';
import { useWords } from './wording';

const SCREENS = {
  branches: StorefrontOutlined,
  csv: ImportExportRounded,
  coupons: LocalActivityOutlined,
  ranks: WorkspacePremiumOutlined,
  holidays: EventOutlined,
  members: PersonSearchOutlined,
  points: SavingsOutlined,
  staff: BadgeOutlined,
  settings: SettingsOutlined,
  log: HistoryRounded,
};

const menuItem = {
  px: 2,
  justifyContent: 'flex-start',
  color: colors.text,
  '& svg': { color: colors.brandText },
  '&.active': { bgcolor: colors.brand, '& svg': { color: colors.onBrand } },
};

export function Layout({ children }: { children: ReactNode }): ReactNode {
  const t = useWords();
  const login = useSession((session) => session.staff?.login);
  const settings = useQuery({ queryKey: ['settings'], queryFn: () => api('GET /office/settings') }).data;
  return (
    <Stack sx={{ minHeight: '100vh' }}>
      <Stack
        component="header"
        direction="row"
        sx={{ px: 2, py: 1, bgcolor: colors.card, borderBottom: 1, borderColor: 'divider' }}
      >
        <Box sx={{ flex: 1, minWidth: 0 }}>
          <Typography noWrap sx={{ fontWeight: 800, lineHeight: 1.3 }}>
            {settings?.name}
          </Typography>
          <Typography noWrap variant="caption" component="p" color="textSecondary">
            {login} · {t('title')}
          </Typography>
        </Box>
        <AccountControls />
      </Stack>
      <Stack direction={{ md: 'row' }} sx={{ flex: 1 }}>
        <Stack
          component="nav"
          aria-label={t('title')}
          direction={{ xs: 'row', md: 'column' }}
          sx={{
            p: 1.5,
            gap: 0.5,
            width: { md: 220 },
            flexShrink: 0,
            flexWrap: { xs: 'wrap', md: 'nowrap' },
            bgcolor: colors.card,
          }}
        >
          {Object.entries(SCREENS).map(([screen, Icon]) => (
            <Button
              key={screen}
              component={NavLink}
              to={`/office/${screen}`}
              startIcon={<Icon />}
              sx={menuItem}
            >
              {t(`screens.${screen as keyof typeof SCREENS}`)}
            </Button>
          ))}
        </Stack>
        <Stack component="main" sx={{ flex: 1, minWidth: 0, maxWidth: 1280, p: 3, gap: 2 }}>
          {settings?.registrationNo === '' && (
            <Alert
              severity="warning"
              role="note"
              action={
                <Button component={Link} to="/office/settings">
                  {t('settings.open')}
                </Button>
              }
            >
              {t('settings.missing')}
            </Alert>
          )}
          {children}
        </Stack>
      </Stack>
    </Stack>
  );
}
