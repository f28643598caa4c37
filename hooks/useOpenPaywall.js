import { useNavigation } from '@react-navigation/native';

/** Returns `openPaywall(subtitle)`; `subtitle` names what the user was trying to reach. */
export function useOpenPaywall() {
  const navigation = useNavigation();
  return (subtitle) => navigation.navigate('Paywall', { subtitle });
}
