import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useDevice } from '../../../device/DeviceServices';
import { downloadApiFile } from '../../../store/downloadApiFile';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import type { DateRange } from './dateRanges';

const exportSchema = z.object({
  accountCode: z
    .string()
    .trim()
    .min(1, 'Enter the code of your sales account.')
    .max(10, 'An account code has at most 10 characters.'),
});

type ExportValues = z.infer<typeof exportSchema>;

export interface XeroExport {
  form: UseFormReturn<ExportValues>;
  pendingFileNumber: number | undefined;
  error: unknown;
  shareFile: (fileNumber: number) => Promise<void>;
}

export function useXeroExport({ startDate, endDate }: DateRange): XeroExport {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const savedAccountCode = useAppSelector(
    state => state.preferences.xeroAccountCode,
  );
  const form = useForm({
    resolver: zodResolver(exportSchema),
    defaultValues: { accountCode: savedAccountCode },
  });
  const [pendingFileNumber, setPendingFileNumber] = useState<number>();
  const [error, setError] = useState<unknown>();

  async function downloadAndShareFile(
    { accountCode }: ExportValues,
    fileNumber: number,
  ): Promise<void> {
    dispatch(preferencesChanged({ xeroAccountCode: accountCode }));
    setPendingFileNumber(fileNumber);
    const result = await dispatch(
      downloadApiFile({
        path: `/reports/xero?startDate=${startDate}&endDate=${endDate}&fileNumber=${fileNumber}&accountCode=${encodeURIComponent(accountCode)}`,
        fileName: `xero-${startDate}-to-${endDate}-${fileNumber}.csv`,
        mimeType: 'text/csv',
      }),
    );
    setPendingFileNumber(undefined);
    setError(result.error);
    if (!result.error) {
      await files.shareFile(result.file).catch(setError);
    }
  }

  return {
    form,
    pendingFileNumber,
    error,
    shareFile: fileNumber =>
      form.handleSubmit(values => downloadAndShareFile(values, fileNumber))(),
  };
}
