import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../design-system';

/** Returns a function that confirms a save and closes the screen, unless the user already left it. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  return message => {
    showToast(message);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
