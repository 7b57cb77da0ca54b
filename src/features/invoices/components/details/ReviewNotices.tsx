import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Notice } from '../../../../shared/components/ui';
import type { InvoiceDetailsState } from '../../hooks/useInvoiceDetails';
import { findSumMismatches } from '../../utils/sums';
import { MismatchNotice } from '../MismatchNotice';
import { DoubtNotice } from './DoubtNotice';

/** Each reason for review in plain words. A mismatch stays visible after the review. */
export function ReviewNotices({
  details,
}: {
  details: InvoiceDetailsState;
}): ReactElement {
  const { t } = useTranslation();
  const { draft, doubts } = details;
  const hasUnspecifiedDoubt =
    draft.status === 'needs_review' &&
    doubts.length === 0 &&
    draft.reviewReasons.includes('low_confidence');
  return (
    <>
      {draft.duplicateOfId !== null && (
        <Notice
          tone="warning"
          icon="content-copy"
          title={t('invoices.doubts.duplicateTitle')}
          message={t('invoices.doubts.duplicateMessage')}
        >
          <ChipGroup>
            <Chip
              isAction
              icon="compare-horizontal"
              label={t('invoices.details.compare')}
              onPress={details.openComparison}
            />
          </ChipGroup>
        </Notice>
      )}
      {doubts.map(doubt => (
        <DoubtNotice key={doubt.field} details={details} doubt={doubt} />
      ))}
      {hasUnspecifiedDoubt && (
        <Notice
          tone="warning"
          title={t('invoices.doubts.hardToRead')}
          message={t('invoices.doubts.compareWithOriginal')}
        />
      )}
      {findSumMismatches(draft).map(mismatch => (
        <MismatchNotice
          key={mismatch.rule}
          mismatch={mismatch}
          currency={draft.currency}
        >
          {draft.status === 'needs_review' && (
            <ChipGroup>
              <Chip
                isAction
                icon="pencil-outline"
                label={t('invoices.sums.correct')}
                onPress={details.openEditor}
              />
            </ChipGroup>
          )}
        </MismatchNotice>
      ))}
    </>
  );
}
