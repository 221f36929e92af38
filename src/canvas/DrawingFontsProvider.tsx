import type { ReactNode } from 'react';

export function DrawingFontsProvider({ children }: { children: ReactNode }) {
  return children;
}
