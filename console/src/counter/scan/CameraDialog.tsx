import { colors, radii } from '@karaoke/client/tokens';
import CameraswitchRounded from '@mui/icons-material/CameraswitchRounded';
import { Alert, Box, Button } from '@mui/material';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { FormDialog } from '../parts/FormDialog';
import { useWords } from '../wording';
import { readFromCamera } from './camera';

interface Props {
  onCode: (code: string) => void;
  onClose: () => void;
}

export function CameraDialog({ onCode, onClose }: Props): ReactNode {
  const t = useWords();
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [facesStaff, setFacesStaff] = useState(false);
  const [failure, setFailure] = useState<'denied' | 'missing' | 'insecure' | null>(null);
  const found = useEffectEvent(onCode);

  useEffect(() => {
    if (!video) return;
    const reading = new AbortController();
    readFromCamera(video, facesStaff ? 'user' : 'environment', reading.signal).then(
      (code) => code !== null && found(code),
      (error: Error) => {
        const cause = error.name === 'NotAllowedError' ? 'denied' : 'missing';
        if (!reading.signal.aborted) setFailure(isSecureContext ? cause : 'insecure');
      },
    );
    return () => reading.abort();
  }, [video, facesStaff]);

  return (
    <FormDialog title={t('scan.cameraTitle')} maxWidth="sm" onClose={onClose}>
      {failure ? (
        <Alert severity="error">{t(`scan.cameraFailure.${failure}`)}</Alert>
      ) : (
        <>
          <Box
            component="video"
            ref={setVideo}
            muted
            playsInline
            aria-hidden
            sx={{
              width: '100%',
              aspectRatio: '4 / 3',
              objectFit: 'cover',
              bgcolor: colors.darkGround,
              borderRadius: `${radii.card}px`,
            }}
          />
          <Button startIcon={<CameraswitchRounded />} onClick={() => setFacesStaff(!facesStaff)}>
            {t('scan.switchCamera')}
          </Button>
        </>
      )}
    </FormDialog>
  );
}
