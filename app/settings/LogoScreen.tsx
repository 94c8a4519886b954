import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { DeleteRow } from '@/components/DeleteRow';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { PlusBadge } from '@/components/PlusBadge';
import { QueryScreen } from '@/components/QueryView';
import { SaveErrorNotice } from '@/components/SaveErrorNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useShowDialog } from '@/contexts/dialog';
import { useServices } from '@/contexts/services';
import { MAX_LOGO_SIDE_PIXELS } from '@/domain/schoolDetails';
import { combineQueries } from '@/queries/combineQueries';
import { useIsPlus } from '@/queries/entitlement';
import { useLogo, useReplaceLogo } from '@/queries/logo';
import { useSettings } from '@/queries/settings';

import { LogoPreview } from './LogoPreview';

const TITLE = 'Logo';

function ChooseLogoFooter({ hasLogo }: { hasLogo: boolean }): ReactNode {
  const { imagePicker } = useServices();
  const replaceLogo = useReplaceLogo();
  const [isImageUnreadable, setIsImageUnreadable] = useState(false);

  const chooseAction = useAsyncAction(async () => {
    setIsImageUnreadable(false);
    const base64 = await imagePicker
      .pickPng(MAX_LOGO_SIDE_PIXELS)
      .catch(() => setIsImageUnreadable(true));
    if (base64) await replaceLogo.mutateAsync(base64);
  });

  return (
    <>
      {isImageUnreadable && (
        <Notice
          tone="negative"
          title="Couldn’t read that image"
          message="Nothing has changed. Try a PNG or JPEG."
        />
      )}
      {chooseAction.hasFailed && <SaveErrorNotice />}
      <Button
        label={hasLogo ? 'Change logo' : 'Choose logo'}
        isBusy={chooseAction.isPending}
        onPress={chooseAction.run}
      />
    </>
  );
}

function RemoveLogoRow(): ReactNode {
  const showDialog = useShowDialog();
  const replaceLogo = useReplaceLogo();

  const removeAction = useAsyncAction(async () => {
    const isConfirmed = await showDialog({
      title: 'Remove your logo?',
      message: 'New reports won’t show it.',
      actions: [{ label: 'Remove', value: true, variant: 'destructive' }],
    });
    if (isConfirmed) await replaceLogo.mutateAsync(null);
  }, useShowSaveError());

  return (
    <RowGroup>
      <DeleteRow title="Remove logo" onPress={removeAction.run} />
    </RowGroup>
  );
}

export function LogoScreen(): ReactNode {
  const navigation = useNavigation();
  const isPlus = useIsPlus();
  const query = combineQueries({ settings: useSettings(), logo: useLogo() });

  return (
    <QueryScreen title={TITLE} query={query}>
      {({ settings, logo: { uri } }) => (
        <Screen
          title={TITLE}
          actions={<PlusBadge />}
          footer={
            isPlus ? (
              <ChooseLogoFooter hasLogo={uri !== null} />
            ) : (
              <Button label="Upgrade" onPress={() => navigation.navigate('Paywall')} />
            )
          }
        >
          <LogoPreview uri={uri} schoolName={settings.schoolName} />
          {isPlus ? (
            <Typography variant="secondary" color="textSecondary">
              Your logo goes on the cover of your reports. Choose a PNG or JPEG from your photos.
            </Typography>
          ) : (
            <Notice
              tone="premium"
              icon="lock-closed"
              message={
                uri
                  ? 'Your logo is kept. It will be back on your reports when you have Plus again.'
                  : 'With Plus, your school’s logo goes on the cover of your reports.'
              }
            />
          )}
          {uri !== null && <RemoveLogoRow />}
        </Screen>
      )}
    </QueryScreen>
  );
}
