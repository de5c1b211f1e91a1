import { useIsFocused } from '@react-navigation/native';
import { useConnection } from '@/store/connection';

/** Whether the member can see this screen: it has the focus and the app is in the foreground. */
export function useInFront(): boolean {
  const isForeground = useConnection((connection) => connection.isForeground);
  return useIsFocused() && isForeground;
}
