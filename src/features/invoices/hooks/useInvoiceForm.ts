import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../i18n';
import { hasErrorCode } from '../../../services/api';
import type { Invoice } from '../../../services/api';
import {
  useFetchInvoice,
  usePreferences,
  useUpdateInvoice,
} from '../../../services/data';
import { useToast } from '../../../shared/components/ui';
import { useDiscardGuard } from '../../../shared/hooks';
import type { RootNavigation } from '../../../shared/navigation';
import { applyChoices } from '../utils/doubts';
import type { FieldChoices } from '../utils/doubts';
import { isUndecidedDuplicate } from '../utils/fields';
import { invoiceFormSchema } from '../utils/formSchema';
import type { FormOutput, FormValues } from '../utils/formSchema';
import {
  buildPatch,
  findChangedKeys,
  pickKeys,
  toFormValues,
} from '../utils/formValues';
import type { FormKey } from '../utils/formValues';

/** What another user changed while the form was open. */
export interface EditConflict {
  before: Invoice;
  after: Invoice;
  changedKeys: FormKey[];
}

interface InvoiceFormState {
  form: UseFormReturn<FormValues, unknown, FormOutput>;
  conflict: EditConflict | undefined;
  errorMessage: string | undefined;
  save: () => void;
}

export function useInvoiceForm(
  invoice: Invoice,
  choices: FieldChoices,
): InvoiceFormState {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  const { defaultCurrency } = usePreferences();
  const update = useUpdateInvoice();
  const fetchInvoice = useFetchInvoice();
  // The version that the user is editing. A sync must not replace it under the form.
  const [baseInvoice, setBaseInvoice] = useState(invoice);
  const [conflict, setConflict] = useState<EditConflict>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [initialValues] = useState(() =>
    toFormValues(applyChoices(invoice, choices), defaultCurrency),
  );
  const form = useForm({
    resolver: zodResolver(invoiceFormSchema),
    defaultValues: initialValues,
    mode: 'onTouched',
  });

  useDiscardGuard(form.formState.isDirty && !update.isSuccess);
  const savedInvoice = update.data;
  useEffect(() => {
    if (!savedInvoice) {
      return;
    }
    showToast({ message: t('invoices.form.saved') });
    if (isUndecidedDuplicate(savedInvoice)) {
      navigation.replace('DuplicateReview', { invoiceId: savedInvoice.id });
    } else {
      navigation.goBack();
    }
  }, [savedInvoice, navigation, showToast, t]);

  /** Moves the user's edits on top of the server's latest version. */
  async function rebaseEdits(): Promise<void> {
    const latestInvoice = await fetchInvoice(invoice.id);
    const baseValues = toFormValues(baseInvoice, defaultCurrency);
    const latestValues = toFormValues(latestInvoice, defaultCurrency);
    const edits = pickKeys(
      form.getValues(),
      findChangedKeys(baseValues, form.getValues()),
    );
    form.reset({ ...latestValues, ...edits }, { keepDefaultValues: true });
    setConflict({
      before: baseInvoice,
      after: latestInvoice,
      changedKeys: findChangedKeys(baseValues, latestValues),
    });
    setBaseInvoice(latestInvoice);
  }

  async function submitEdits(output: FormOutput): Promise<void> {
    const changedKeys = findChangedKeys(
      toFormValues(baseInvoice, defaultCurrency),
      form.getValues(),
    );
    try {
      await update.mutateAsync({
        invoiceId: invoice.id,
        patch: buildPatch(baseInvoice, output, changedKeys),
      });
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
      await rebaseEdits();
    }
  }

  function save(): void {
    setErrorMessage(undefined);
    form
      .handleSubmit(submitEdits)()
      .catch(error => setErrorMessage(translateError(error)));
  }

  return { form, conflict, errorMessage, save };
}
