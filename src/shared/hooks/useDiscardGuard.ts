import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from '../components/ui';

/** Asks before the screen is left, by any button or gesture, while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
