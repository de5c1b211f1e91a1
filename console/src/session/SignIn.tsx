import { colors, radii } from '@karaoke/client/tokens';
import MicRounded from '@mui/icons-material/MicRounded';
import { Alert, Box, Button, Paper, Stack, TextField, Typography } from '@mui/material';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../api';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { describeFailure } from '../i18n/failures';
import { useSession } from './store';

interface Credentials {
  login: string;
  password: string;
}

export function SignIn(): ReactNode {
  const { t } = useTranslation();
  const chain = useQuery({ queryKey: ['chain'], queryFn: () => api('GET /chain') });
  const { register, handleSubmit, formState } = useForm<Credentials>();
  const signIn = useMutation({
    mutationFn: (body: Credentials) => api('POST /staff/sign-in', { body }),
    onSuccess: (session) => useSession.setState(session),
  });
  const field = (name: keyof Credentials) => ({
    ...register(name, { required: true }),
    label: t(`signIn.${name}`),
    error: name in formState.errors,
    helperText: name in formState.errors && t('required'),
  });

  return (
    <Box
      component="main"
      sx={{ minHeight: '100dvh', display: 'grid', placeItems: 'center', p: 2, bgcolor: colors.darkGround }}
    >
      <Paper sx={{ width: '100%', maxWidth: 400, borderRadius: `${radii.sheet}px`, overflow: 'hidden' }}>
        <Stack spacing={0.5} sx={{ p: 3, alignItems: 'center', bgcolor: colors.brand }}>
          <MicRounded sx={{ fontSize: 40 }} />
          <Typography variant="h1">{t('title')}</Typography>
          <Typography sx={{ minHeight: '1.5em', fontWeight: 600 }}>{chain.data?.name}</Typography>
        </Stack>
        <Stack
          component="form"
          noValidate
          onSubmit={handleSubmit((body) => signIn.mutate(body))}
          spacing={2}
          sx={{ p: 3 }}
        >
          <TextField
            {...field('login')}
            autoFocus
            autoComplete="username"
            slotProps={{ htmlInput: { autoCapitalize: 'none' } }}
          />
          <TextField {...field('password')} type="password" autoComplete="current-password" />
          {signIn.error && <Alert severity="error">{describeFailure(signIn.error)}</Alert>}
          <Button type="submit" variant="contained" size="large" disabled={signIn.isPending}>
            {t(signIn.isPending ? 'signIn.busy' : 'signIn.submit')}
          </Button>
          <LanguageSwitch />
        </Stack>
      </Paper>
    </Box>
  );
}
