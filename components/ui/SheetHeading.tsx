import type { ReactNode } from 'react';

import { LONG_TITLE_LENGTH } from './ScreenHeader';
import { Typography } from './Typography';

export function SheetHeading({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <>
      <Typography
        role="heading"
        variant={title.length > LONG_TITLE_LENGTH ? 'bodyStrong' : 'section'}
        numberOfLines={4}
        maxFontSizeMultiplier={1.4}
      >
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
