import type { ReactNode } from 'react';
import { AccountControls } from '../components/AccountControls';

export default function Office(): ReactNode {
  return <AccountControls />;
}
