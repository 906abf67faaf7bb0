import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ProblemNotice } from './ProblemNotice';
import type { Action } from './use-action';

type SubmitFooterProps = ComponentProps<typeof Button> & { action: Action };

/** A form's pinned button, under the reason why its last press failed. */
export function SubmitFooter({ action, ...button }: SubmitFooterProps): ReactElement {
  return (
    <>
      <ProblemNotice problem={action.problem} />
      <Button testID="submit" kind="action" busy={action.busy} {...button} />
    </>
  );
}
