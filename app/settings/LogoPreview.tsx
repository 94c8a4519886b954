import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { PaletteContext } from '@/contexts/palette';
import { spacing } from '@/theme/metrics';
import { lightPalette } from '@/theme/palette';

const LOGO_SIZE = 120;

interface LogoPreviewProps {
  uri: string | null;
  schoolName: string;
}

/** Uses the light palette in both modes, since the logo is printed on white paper. */
export function LogoPreview({ uri, schoolName }: LogoPreviewProps): ReactNode {
  return (
    <PaletteContext value={lightPalette}>
      <Card style={styles.preview}>
        {uri ? (
          <Image
            accessible
            role="img"
            aria-label="Your school’s logo"
            source={{ uri }}
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <IconTile name="image-outline" tone="neutral" size={LOGO_SIZE} />
        )}
        <View>
          <Typography variant="section" isCentered>
            {schoolName || 'Your school'}
          </Typography>
          <Typography variant="secondary" color="textSecondary" isCentered>
            {uri ? 'Behaviour report' : 'No logo yet'}
          </Typography>
        </View>
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingVertical: spacing.xl },
  logo: { width: '100%', height: LOGO_SIZE },
});
