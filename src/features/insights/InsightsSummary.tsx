import type { ReactNode } from 'react';

export function InsightsSummary(): ReactNode {
  return null;
}
