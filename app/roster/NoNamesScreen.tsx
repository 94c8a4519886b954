import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';

import { PREVIEW_TITLE } from './RosterPreview';

interface NoNamesScreenProps {
  title: string;
  message: string;
  backLabel: string;
}

export function NoNamesScreen({ title, message, backLabel }: NoNamesScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title={PREVIEW_TITLE}>
      <StateMessage icon="people-outline" title={title} message={message}>
        <Button label={backLabel} onPress={navigation.goBack} />
      </StateMessage>
    </Screen>
  );
}
