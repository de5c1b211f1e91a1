import { Alert, Box } from '@mui/material';
import type { ReactNode } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { useConnection } from '../connection';
import { BillScreen } from './bill/BillScreen';
import { FloorScreen } from './floor/FloorScreen';
import { Header } from './Header';
import { PaymentWatch } from './pay/PaymentWatch';
import { BookingsScreen } from './records/BookingsScreen';
import { PaidBillsScreen } from './records/PaidBillsScreen';
import { SummaryScreen } from './records/SummaryScreen';
import { ScanBar } from './scan/ScanBar';
import { useWords } from './wording';

export function Counter(): ReactNode {
  const t = useWords();
  const reachable = useConnection((connection) => connection.reachable);
  return (
    <Box sx={{ height: '100dvh', display: 'flex', flexDirection: 'column' }}>
      <Header />
      <Box component="main" sx={{ flex: 1, minHeight: 0, display: 'flex', flexDirection: 'column' }}>
        <ScanBar />
        {!reachable && (
          <Alert severity="warning" square sx={{ py: 0 }}>
            {t('offline')}
          </Alert>
        )}
        <PaymentWatch />
        <Box sx={{ flex: 1, minHeight: 0, overflowY: 'auto', p: 2 }}>
          <Routes>
            <Route index element={<FloorScreen />} />
            <Route path="bookings" element={<BookingsScreen />} />
            <Route path="paid" element={<PaidBillsScreen />} />
            <Route path="summary" element={<SummaryScreen />} />
            <Route path="bills/:id" element={<BillScreen />} />
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </Box>
      </Box>
    </Box>
  );
}
