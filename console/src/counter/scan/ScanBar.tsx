import { colors } from '@karaoke/client/tokens';
import PhotoCameraRounded from '@mui/icons-material/PhotoCameraRounded';
import { Button, Stack } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useWords } from '../wording';
import { CameraDialog } from './CameraDialog';
import { ScanBox } from './ScanBox';
import { useScan } from './useScan';
import { VerdictPanel } from './VerdictPanel';

export function ScanBar(): ReactNode {
  const t = useWords();
  const scan = useScan();
  const [cameraOpen, setCameraOpen] = useState(false);
  return (
    <Stack
      direction="row"
      sx={{
        px: 2,
        py: 1,
        gap: 1,
        flexWrap: 'wrap',
        alignItems: 'center',
        bgcolor: colors.card,
        borderBottom: 1,
        borderColor: 'divider',
      }}
    >
      <ScanBox onCode={scan} />
      <Button
        variant="outlined"
        onClick={() => setCameraOpen(true)}
        sx={{ height: 56, px: 1, flexDirection: 'column', fontSize: 12 }}
      >
        <PhotoCameraRounded />
        {t('scan.camera')}
      </Button>
      <VerdictPanel />
      {cameraOpen && (
        <CameraDialog
          onClose={() => setCameraOpen(false)}
          onCode={(code) => {
            setCameraOpen(false);
            scan(code);
          }}
        />
      )}
    </Stack>
  );
}
