import { lazy, type ReactNode, Suspense } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { Loading } from './components/Loading';
import { Counter } from './counter/Counter';
import { SignIn } from './session/SignIn';
import { useSession } from './session/store';

const Office = lazy(() => import('./office/Office'));

/** Signing in keeps the address, so a till whose session ran out comes back to the same bill. */
export function App(): ReactNode {
  const staff = useSession((session) => session.staff);
  if (!staff) return <SignIn />;
  if (staff.role !== 'operator') return <Counter />;
  return (
    <Suspense fallback={<Loading />}>
      <Routes>
        <Route path="office/*" element={<Office />} />
        <Route path="*" element={<Navigate to="/office" replace />} />
      </Routes>
    </Suspense>
  );
}
