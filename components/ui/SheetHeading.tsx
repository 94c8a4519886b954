import type { ReactNode } from 'react';

import { Typography } from './Typography';

export function SheetHeading({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <>
      <Typography role="heading" variant="section" maxFontSizeMultiplier={1.4}>
        {title}
      </Typography>
      {subtitle !== undefined && (
        <Typography variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Typography>
      )}
    </>
  );
}
