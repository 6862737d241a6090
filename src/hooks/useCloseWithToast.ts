import {
  CommonActions,
  type NavigationAction,
  useNavigation,
} from '@react-navigation/native';
import { useToast } from '../design-system';

/**
 * Returns a function that confirms a save and closes the screen with `closeAction`. If the user
 * left during the request, the action is skipped, because it would apply to another screen.
 */
export function useCloseWithToast(): (
  message: string,
  closeAction?: NavigationAction,
) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  return (message, closeAction = CommonActions.goBack()) => {
    showToast(message);
    if (navigation.isFocused()) {
      navigation.dispatch(closeAction);
    }
  };
}
