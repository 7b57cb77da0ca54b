import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { isBefore } from 'date-fns/isBefore';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../services/api';
import { useInvoice, useKeepDuplicate } from '../../../services/data';
import { useToast } from '../../../shared/components/ui';
import { useErrorToast, useLastPresentValue } from '../../../shared/hooks';
import type { RootNavigation } from '../../../shared/navigation';
import {
  useDeleteWithUndo,
  useInvoiceWorkspace,
  useReviewNavigation,
} from '../../invoices';

export interface InvoicePair {
  earlier: Invoice;
  newer: Invoice;
}

interface DuplicateReview {
  /** Undefined once one of the two is deleted or both are kept. */
  pair: InvoicePair | undefined;
  isLoading: boolean;
  isError: boolean;
  reload: () => void;
  isKeeping: boolean;
  keepBoth: () => void;
  deleteInvoice: (invoice: Invoice) => void;
  /** Leaves a comparison that is already resolved. */
  continueReview: () => void;
}

/** A correction can make the earlier upload the copy of a later one. */
function sortByUpload(original: Invoice, copy: Invoice): InvoicePair {
  return isBefore(copy.createdAt, original.createdAt)
    ? { earlier: copy, newer: original }
    : { earlier: original, newer: copy };
}

/** A mismatch that the user has saved is only a notice. */
function hasOtherReviewReasons(invoice: Invoice): boolean {
  return (
    !invoice.editedByUser &&
    invoice.reviewReasons.some(reason => reason !== 'possible_duplicate')
  );
}

export function useDuplicateReview(
  invoiceId: string,
  isInReviewQueue: boolean,
): DuplicateReview {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  const showError = useErrorToast();
  const deleteWithUndo = useDeleteWithUndo();
  const keepMutation = useKeepDuplicate();
  const { advanceQueue } = useReviewNavigation(invoiceId, isInReviewQueue);
  const copy = useInvoice(invoiceId);
  const original = useInvoice(copy.data?.duplicateOfId ?? null);

  useInvoiceWorkspace(copy.data);
  const pair = useMemo(
    () =>
      copy.data && original.data
        ? sortByUpload(original.data, copy.data)
        : undefined,
    [original.data, copy.data],
  );
  // The pair stays on screen until the request that resolves it has ended.
  const lastPair = useLastPresentValue(pair);
  const isMutating = useIsMutating() > 0;

  /** A kept invoice that has other reasons for review is the next one to look at. */
  function leaveComparison(
    hasOtherReasons: boolean,
    deletedInvoiceId?: string,
  ): void {
    if (isInReviewQueue && hasOtherReasons) {
      navigation.replace('InvoiceDetails', { invoiceId, isInReviewQueue });
    } else {
      advanceQueue(deletedInvoiceId);
    }
  }

  async function deleteInvoice({ id }: Invoice): Promise<void> {
    if (!(await deleteWithUndo([id]))) {
      return;
    }
    if (id !== invoiceId) {
      leaveComparison(copy.data ? hasOtherReviewReasons(copy.data) : false, id);
    } else if (isInReviewQueue) {
      advanceQueue();
    } else {
      // The screen below shows the invoice that was just deleted.
      navigation.popToTop();
    }
  }

  return {
    pair: isMutating ? lastPair : pair,
    isLoading: copy.isLoading || original.isLoading,
    isError: copy.isError || original.isError,
    reload: () => (copy.isError ? copy.refetch() : original.refetch()),
    isKeeping: keepMutation.isPending,
    keepBoth: () =>
      keepMutation.mutate(invoiceId, {
        onSuccess: invoice => {
          showToast({ message: t('review.duplicate.kept') });
          leaveComparison(invoice.status === 'needs_review');
        },
        onError: showError,
      }),
    deleteInvoice,
    continueReview: () => leaveComparison(copy.data?.status === 'needs_review'),
  };
}
