import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import appConfig from '@/app.json';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useShowDialog } from '@/contexts/dialog';
import { useServices } from '@/contexts/services';
import { useShowToast } from '@/contexts/toast';
import { buildFeedbackUrl } from '@/domain/feedback';

/** A row that leaves the app. */
function ExternalRow(props: ListRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      hasChevron={false}
      trailing={<Icon name="open-outline" color="textSecondary" size={18} />}
    />
  );
}

export function FeedbackRow(): ReactNode {
  const { links } = useServices();
  const showDialog = useShowDialog();
  const address: string | null = appConfig.expo.extra.feedbackEmail;

  async function sendFeedback(): Promise<void> {
    const shouldCompose =
      address !== null ||
      (await showDialog({
        title: 'Send feedback',
        message:
          'This version has no feedback address built in. You can write to whoever gave you the app.',
        actions: [{ label: 'Write an email', value: true }],
      }));
    if (!shouldCompose) return;
    const systemVersion = `${Platform.OS} ${Platform.Version}`;
    await links.openUrl(buildFeedbackUrl(address, appConfig.expo.version, systemVersion));
  }

  const feedbackAction = useAsyncAction(sendFeedback, () =>
    showDialog({
      title: 'Couldn’t open your email app',
      message: address
        ? `You can write to ${address} from any device.`
        : 'Set one up on this phone, then try again.',
      actions: [],
      dismissLabel: 'OK',
    }),
  );

  return <ExternalRow icon="mail-outline" title="Feedback" onPress={feedbackAction.run} />;
}

export function RateRow(): ReactNode {
  const { links } = useServices();
  const showToast = useShowToast();

  function showUnavailable(): void {
    showToast({ kind: 'error', title: 'Rating isn’t available', detail: 'Try again later.' });
  }

  const rateAction = useAsyncAction(async () => {
    if ((await links.openRating()) === 'unavailable') showUnavailable();
  }, showUnavailable);

  return <ExternalRow icon="star-outline" title="Rate Chalktally" onPress={rateAction.run} />;
}
