import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Makes the back button and gesture call `onBack`. Other navigation still removes the screen. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
