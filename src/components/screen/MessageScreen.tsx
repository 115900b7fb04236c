import type { ReactElement, ReactNode } from 'react';

import { Button } from '../controls/Button';
import type { LabelledAction } from '../controls/Touchable';
import { EmptyState } from '../feedback/EmptyState';
import type { HeroMessageProps } from '../feedback/HeroMessage';
import { Screen } from './Screen';

interface MessageScreenProps extends HeroMessageProps {
  header: ReactNode;
  primaryAction: LabelledAction;
  secondaryAction?: LabelledAction;
}

/** A step of a flow that cannot go on: what is wrong, and what to do next. */
export function MessageScreen({
  header,
  primaryAction,
  secondaryAction,
  ...message
}: MessageScreenProps): ReactElement {
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button {...primaryAction} />
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </>
      }
    >
      <EmptyState {...message} />
    </Screen>
  );
}
