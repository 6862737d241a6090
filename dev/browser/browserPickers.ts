import type { PickedFile, Pickers } from '../../src/device/Pickers';

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              name: file.name,
              sizeBytes: file.size,
              readBase64: () => readBase64(file),
            }
          : null,
      );
    };
    input.click();
  });
}

export const browserPickers: Pickers = {
  pickPhoto: () => pickFile('image/*'),
  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),
};
