import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './routes';

/** For code outside any screen. */
export const navigationRef = createNavigationContainerRef<RootParams>();
