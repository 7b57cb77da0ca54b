import { skipToken, useQuery } from '@tanstack/react-query';
import type { Invoice } from '../../../services/api';
import { usePageImage } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';

export interface MeasuredPage {
  uri: string;
  aspectRatio: number;
}

interface MeasuredPageQuery {
  page: MeasuredPage | undefined;
  isError: boolean;
  reload: () => void;
}

/** Loads the image of a page, from the offline cache if it is there, and measures it. */
export function useMeasuredPage(
  invoice: Invoice,
  pageIndex: number,
): MeasuredPageQuery {
  const { imageResizer } = useDeviceServices();
  const image = usePageImage(invoice, pageIndex);
  const uri = image.data;
  const measurement = useQuery({
    queryKey: ['imageSize', uri],
    queryFn:
      uri === undefined ? skipToken : () => imageResizer.getImageSize(uri),
    staleTime: Infinity,
  });
  const size = measurement.data;
  return {
    page:
      uri !== undefined && size
        ? { uri, aspectRatio: size.width / size.height }
        : undefined,
    isError: image.isError || measurement.isError,
    reload: () => (image.isError ? image.refetch() : measurement.refetch()),
  };
}
