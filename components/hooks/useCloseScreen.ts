import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';

/** `action` defaults to going back. */
export type CloseScreen = (action?: NavigationAction) => void;

/** For use after an `await`: if the teacher has already left, it closes no other screen. */
export function useCloseScreen(): CloseScreen {
  const navigation = useNavigation();
  return (action = CommonActions.goBack()) => {
    if (navigation.isFocused()) navigation.dispatch(action);
  };
}
