import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSharedFiles } from './useSharedFiles';

/** Opens Share intake for shared files, also those from before the launch or the sign-in. */
export function useShareIntakeNavigation(): void {
  const navigation = useNavigation();
  useSharedFiles(
    useCallback(
      () => navigation.navigate('ShareIntake', undefined, { pop: true }),
      [navigation],
    ),
  );
}
