import { useState } from 'react';
import {
  type NoticeKind,
  useSetNoticePreferenceMutation,
} from '../../../api/api.generated';

type Choices = Partial<Record<NoticeKind, boolean>>;

interface NoticeChoices {
  /** What the user has chosen on this screen, which a refetch must not overwrite. */
  choices: Choices;
  error: unknown;
  saveChoice: (kind: NoticeKind, isEnabled: boolean) => Promise<void>;
}

/** Shows each choice at once, and withdraws it if the save fails. */
export function useNoticeChoices(): NoticeChoices {
  const [setNoticePreference] = useSetNoticePreferenceMutation();
  const [choices, setChoices] = useState<Choices>({});
  const [error, setError] = useState<unknown>();

  async function saveChoice(
    kind: NoticeKind,
    isEnabled: boolean,
  ): Promise<void> {
    setError(undefined);
    setChoices(current => ({ ...current, [kind]: isEnabled }));
    const result = await setNoticePreference({
      noticePreferenceRequest: { kind, isEnabled },
    });
    if (result.error) {
      setError(result.error);
      setChoices(current => ({ ...current, [kind]: undefined }));
    }
  }

  return { choices, error, saveChoice };
}
