import { useNavigation } from '@react-navigation/native';

/** Closes this screen after a wait. If the carer has left it meanwhile, no other closes instead. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
