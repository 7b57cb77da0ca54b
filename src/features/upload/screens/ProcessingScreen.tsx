import type { ReactElement } from 'react';

import { Screen } from '../../../shared/components/layout';
import type { RootScreenProps } from '../../../shared/navigation';
import { BatchProgress } from '../components/BatchProgress';
import { SingleProgress } from '../components/SingleProgress';
import { useProcessing } from '../hooks/useProcessing';

export function ProcessingScreen(
  props: RootScreenProps<'Processing'>,
): ReactElement {
  const trackedUploads = useProcessing(props);
  if (trackedUploads.length === 0) {
    return <Screen>{null}</Screen>;
  }
  return props.route.params.uploadIds.length === 1 ? (
    <SingleProgress {...trackedUploads[0]} />
  ) : (
    <BatchProgress trackedUploads={trackedUploads} />
  );
}
