import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the browser's tab and its history entry. */
export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
