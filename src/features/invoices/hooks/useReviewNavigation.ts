import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '../../../services/api';
import { useReviewQueue } from '../../../services/data';
import type { RootNavigation } from '../../../shared/navigation';

/** A possible duplicate is compared first: its fields matter only if it is kept. */
export function getReviewRouteName(
  invoice: Invoice,
): 'DuplicateReview' | 'InvoiceDetails' {
  return invoice.duplicateOfId === null ? 'InvoiceDetails' : 'DuplicateReview';
}

interface ReviewNavigation {
  queueLength: number;
  hasNextInvoice: boolean;
  /** Replaces the screen with the queue's next invoice, or goes back if there is none. */
  advanceQueue: (deletedInvoiceId?: string) => void;
  /** Opens the comparison as the next step of this invoice's review. */
  continueWithComparison: () => void;
}

export function useReviewNavigation(
  invoiceId: string,
  isInReviewQueue: boolean,
): ReviewNavigation {
  const navigation = useNavigation<RootNavigation>();
  const queue = useReviewQueue().data ?? [];
  const index = queue.findIndex(invoice => invoice.id === invoiceId);
  const upcomingInvoices = isInReviewQueue
    ? [...queue.slice(index + 1), ...queue.slice(0, Math.max(index, 0))]
    : [];

  return {
    queueLength: queue.length,
    hasNextInvoice: upcomingInvoices.length > 0,
    advanceQueue: deletedInvoiceId => {
      // The user may have left the screen while the request was running.
      if (!navigation.isFocused()) {
        return;
      }
      const nextInvoice = upcomingInvoices.find(
        invoice => invoice.id !== deletedInvoiceId,
      );
      if (nextInvoice) {
        navigation.replace(getReviewRouteName(nextInvoice), {
          invoiceId: nextInvoice.id,
          isInReviewQueue,
        });
      } else {
        navigation.goBack();
      }
    },
    continueWithComparison: () => {
      if (!navigation.isFocused()) {
        return;
      }
      if (isInReviewQueue) {
        navigation.replace('DuplicateReview', { invoiceId, isInReviewQueue });
      } else {
        navigation.navigate('DuplicateReview', { invoiceId });
      }
    },
  };
}
