import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirm, type Confirmation } from './use-confirm';

/** Asks before the screen is left, whether by its button, a swipe or Android's back button. */
export function useLeaveGuard(
  isGuarded: boolean,
  confirmation: Confirmation,
): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isGuarded, async ({ data }) => {
    if (await confirm(confirmation)) navigation.dispatch(data.action);
  });
}
