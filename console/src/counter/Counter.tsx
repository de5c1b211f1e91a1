import type { ReactNode } from 'react';
import { AccountControls } from '../components/AccountControls';

export function Counter(): ReactNode {
  return <AccountControls />;
}
