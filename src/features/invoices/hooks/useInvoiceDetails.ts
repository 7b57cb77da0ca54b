import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../services/api';
import type { FieldName, Invoice } from '../../../services/api';
import { useRetryInvoice, useUpdateInvoice } from '../../../services/data';
import { useToast } from '../../../shared/components/ui';
import { useErrorToast } from '../../../shared/hooks';
import { useUpgradeSheet } from '../../billing';
import {
  applyChoices,
  findFieldDoubts,
  getChoiceChanges,
} from '../utils/doubts';
import type { FieldChoices, FieldDoubt } from '../utils/doubts';
import { findEvidence, isUndecidedDuplicate } from '../utils/fields';
import { useDeleteWithUndo } from './useInvoiceDeletion';
import { useReviewNavigation } from './useReviewNavigation';

export interface InvoiceDetailsState {
  /** The invoice with the user's unsaved choices applied. */
  draft: Invoice;
  doubts: FieldDoubt[];
  highlightedField: FieldName | undefined;
  toggleHighlight: (field: FieldName) => void;
  chooseValue: (field: FieldName, value: string) => void;
  review: ReturnType<typeof useReviewNavigation>;
  isConfirming: boolean;
  confirmInvoice: () => void;
  isRetrying: boolean;
  retryParsing: () => void;
  deleteInvoice: () => void;
  openEditor: (focusedField?: FieldName) => void;
  openComparison: () => void;
}

export function useInvoiceDetails(
  invoice: Invoice,
  isInReviewQueue: boolean,
): InvoiceDetailsState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { openUpgradeSheet } = useUpgradeSheet();
  const update = useUpdateInvoice();
  const retry = useRetryInvoice();
  const deleteWithUndo = useDeleteWithUndo();
  const review = useReviewNavigation(invoice.id, isInReviewQueue);
  const invoiceId = invoice.id;

  const doubts = findFieldDoubts(invoice);
  const [storedChoices, setChoices] = useState<FieldChoices>({});
  const choices = invoice.status === 'needs_review' ? storedChoices : {};
  const [highlightedField, setHighlightedField] = useState(
    () =>
      doubts.find(({ field }) => findEvidence(invoice, field)?.location)?.field,
  );

  function confirmInvoice(): void {
    const patch = {
      ...getChoiceChanges(invoice, choices),
      version: invoice.version,
      confirm: true,
    };
    update.mutateAsync({ invoiceId, patch }).then(savedInvoice => {
      if (isUndecidedDuplicate(savedInvoice)) {
        review.continueWithComparison();
        return;
      }
      showToast({ message: t('invoices.details.confirmed') });
      if (isInReviewQueue) {
        review.advanceQueue();
      }
    }, showError);
  }

  return {
    draft: applyChoices(invoice, choices),
    doubts,
    highlightedField,
    toggleHighlight: field =>
      setHighlightedField(field === highlightedField ? undefined : field),
    chooseValue: (field, value) => {
      setChoices({ ...choices, [field]: value });
      setHighlightedField(field);
    },
    review,
    isConfirming: update.isPending,
    confirmInvoice,
    isRetrying: retry.isPending,
    retryParsing: () =>
      retry.mutate(invoiceId, {
        onError: error =>
          hasErrorCode(error, 'quota_exceeded')
            ? openUpgradeSheet()
            : showError(error),
      }),
    deleteInvoice: async () => {
      if (await deleteWithUndo([invoiceId])) {
        review.advanceQueue();
      }
    },
    openEditor: focusedField =>
      navigation.navigate('InvoiceEdit', { invoiceId, choices, focusedField }),
    openComparison: () => navigation.navigate('DuplicateReview', { invoiceId }),
  };
}
