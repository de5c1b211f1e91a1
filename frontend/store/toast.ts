import { create } from 'zustand';
import type { Tone } from '@/styles/theme';
import { announce } from '@/utils/announce';

export const useToast = create<{ toast: { message: string; tone: Tone } | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Tone = 'success'): void {
  useToast.setState({ toast: { message, tone } });
  // Said here, because an open sheet draws the toast a second time.
  announce(message);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
