import { create } from 'zustand';
import type { Tone } from '@/styles/theme';

export const useToast = create<{ toast: { message: string; tone: Tone } | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Tone = 'success'): void {
  useToast.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
