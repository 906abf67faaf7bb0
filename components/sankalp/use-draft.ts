import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftErrors, DraftField, SankalpDraft } from '@/lib/sankalp';

/** What each group of fields is given. */
export interface Draft {
  draft: SankalpDraft;
  /** Edits the draft, and takes down the errors of the fields named. */
  change(patch: Partial<SankalpDraft>, ...mended: DraftField[]): void;
  errorOf(field: DraftField): string | undefined;
}

interface DraftState extends Draft {
  edited: boolean;
  errors: DraftErrors;
  setErrors(errors: DraftErrors): void;
}

export function useDraft(from: SankalpDraft): DraftState {
  const { t } = useTranslation();
  const [initial] = useState(from);
  const [draft, setDraft] = useState(from);
  const [errors, setErrors] = useState<DraftErrors>({});
  return {
    draft,
    edited: JSON.stringify(draft) !== JSON.stringify(initial),
    errors,
    setErrors,
    change(patch, ...mended) {
      setDraft((before) => ({ ...before, ...patch }));
      setErrors((before) =>
        Object.fromEntries(
          Object.entries(before).filter(
            ([field]) => field !== 'form' && !mended.some((name) => name === field),
          ),
        ),
      );
    },
    errorOf: (field) => errors[field] && t(`errors.${errors[field]}`),
  };
}
