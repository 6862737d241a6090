import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormCard } from '../../../components/forms/FormCard';
import { INPUT_PROPS } from '../../../components/forms/inputProps';
import { Banner, FormTextField } from '../../../design-system';
import { parseWholeQuantity } from '../../../domain/quantities';
import type { BusinessFormValues } from './businessFormValues';

const MIN_INVOICE_DIGIT_COUNT = 4;

function NextInvoicePreview({
  hasInvoices,
}: {
  hasInvoices: boolean;
}): ReactNode {
  const { control } = useFormContext<BusinessFormValues>();
  const [prefix, numberText] = useWatch({
    control,
    name: ['invoicePrefix', 'nextInvoiceNumber'],
  });
  const number = parseWholeQuantity(numberText);
  if (!number) {
    return null;
  }
  const reference =
    prefix.trim() + String(number).padStart(MIN_INVOICE_DIGIT_COUNT, '0');
  return hasInvoices ? (
    <Banner
      tone="neutral"
      icon={Lock}
      message={`Your next invoice is ${reference}. The numbering is fixed now that you have issued one.`}
    />
  ) : (
    <Banner
      tone="brand"
      icon={Hash}
      message={`Your first invoice will be ${reference}.`}
    />
  );
}

export function InvoiceFields({
  hasInvoices,
}: {
  hasInvoices: boolean;
}): ReactNode {
  const form = useFormContext<BusinessFormValues>();
  return (
    <>
      <FormCard
        icon={ReceiptText}
        tone="purple"
        title="Invoices"
        description="Issued invoices never change"
      >
        <FormTextField
          form={form}
          name="vatNumber"
          nextName="invoicePrefix"
          label="VAT number"
          hint="Leave empty if you aren’t registered. No VAT is then charged."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="invoicePrefix"
          label="Invoice prefix"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={12}
          returnKeyType="done"
        />
        {!hasInvoices && (
          <FormTextField
            {...INPUT_PROPS.wholeNumber}
            form={form}
            name="nextInvoiceNumber"
            label="First invoice number"
            hint="Carry on from your old system. It is fixed once you issue an invoice."
          />
        )}
        <NextInvoicePreview hasInvoices={hasInvoices} />
      </FormCard>
      <FormCard
        icon={Landmark}
        tone="orange"
        title="Getting paid"
        description="Printed on invoices"
      >
        <FormTextField
          {...INPUT_PROPS.wholeNumber}
          form={form}
          name="defaultPaymentTermsDays"
          label="Usual payment terms"
          suffix="days"
          hint="You can give a customer terms of their own."
        />
        <FormTextField
          {...INPUT_PROPS.note}
          form={form}
          name="paymentDetails"
          label="Payment details"
          placeholder="Account name, sort code and account number"
        />
      </FormCard>
    </>
  );
}
