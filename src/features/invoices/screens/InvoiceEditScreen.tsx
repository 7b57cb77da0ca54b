import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { FieldName, Invoice } from '../../../services/api';
import { useIsOnline } from '../../../services/data';
import { Header, Screen } from '../../../shared/components/layout';
import {
  Button,
  Card,
  Notice,
  SectionTitle,
} from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { ConflictNotice } from '../components/form/ConflictNotice';
import { NumberField } from '../components/form/FormField';
import { HeaderFields } from '../components/form/HeaderFields';
import { LineItemFields } from '../components/form/LineItemFields';
import { SumSuggestions, SumStatus } from '../components/form/LiveSums';
import { TaxFields } from '../components/form/TaxFields';
import { InvoiceLoader } from '../components/InvoiceLoader';
import { OriginalButton } from '../components/original/OriginalButton';
import { useInvoiceForm } from '../hooks/useInvoiceForm';
import type { FieldChoices } from '../utils/doubts';
import { hasFields } from '../utils/fields';

export function InvoiceEditScreen({
  route,
}: RootScreenProps<'InvoiceEdit'>): ReactElement {
  const { invoiceId, choices = {}, focusedField } = route.params;
  return (
    <InvoiceLoader invoiceId={invoiceId} keepsDeletedInvoice>
      {invoice => (
        <InvoiceForm
          invoice={invoice}
          choices={choices}
          focusedField={focusedField}
        />
      )}
    </InvoiceLoader>
  );
}

interface InvoiceFormProps {
  invoice: Invoice;
  choices: FieldChoices;
  focusedField?: FieldName;
}

function InvoiceForm({
  invoice,
  choices,
  focusedField,
}: InvoiceFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const { form, conflict, errorMessage, save } = useInvoiceForm(
    invoice,
    choices,
  );

  useEffect(() => {
    if (conflict) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [conflict]);

  const { setFocus } = form;
  useEffect(() => {
    if (focusedField) {
      setFocus(focusedField);
    }
  }, [focusedField, setFocus]);

  return (
    <FormProvider {...form}>
      <Screen
        scrollRef={scrollRef}
        header={
          <Header
            leading="close"
            title={t(
              hasFields(invoice)
                ? 'invoices.form.title'
                : 'invoices.form.manualTitle',
            )}
            actions={<OriginalButton invoiceId={invoice.id} />}
          />
        }
        footer={
          <>
            {!isOnline && (
              <Notice
                tone="info"
                icon="cloud-off-outline"
                message={t('invoices.form.offline')}
              />
            )}
            {isOnline && errorMessage !== undefined && (
              <Notice tone="error" message={errorMessage} />
            )}
            <SumStatus
              onShowSuggestions={() => scrollRef.current?.scrollToEnd()}
            />
            <Button
              label={t('common.save')}
              isLoading={form.formState.isSubmitting}
              isDisabled={!isOnline}
              onPress={save}
            />
          </>
        }
      >
        {conflict && <ConflictNotice {...conflict} />}
        <HeaderFields />

        <SectionTitle title={t('invoices.form.amounts')} />
        <Card>
          <NumberField
            name="subtotal"
            label={t('common.fields.subtotal')}
            hint={t('invoices.form.subtotalHint')}
          />
          <TaxFields />
          <NumberField name="total" label={t('common.fields.total')} />
        </Card>

        <SectionTitle title={t('common.fields.lineItems')} />
        <LineItemFields />
        {/* Last, so that it never moves the field that is being typed in. */}
        <SumSuggestions />
      </Screen>
    </FormProvider>
  );
}
