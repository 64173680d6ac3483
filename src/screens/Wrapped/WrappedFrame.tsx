/** The screen frame that every state of the wrapped shares. */
import type { ComponentProps } from 'react';

import { EvergreenBackdrop } from '../../components/domain/EvergreenBackdrop';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { parseMonth } from '../../rules/wrapped';

interface WrappedFrameProps extends ComponentProps<typeof Screen> {
  month: string;
}

export function WrappedFrame({ month, ...props }: WrappedFrameProps) {
  const monthName = useFormatters().formatMonthName(parseMonth(month));
  return (
    <Screen
      backdrop={<EvergreenBackdrop />}
      header={<ScreenHeader title={`Your ${monthName}`} dismissal="close" />}
      {...props}
    />
  );
}
