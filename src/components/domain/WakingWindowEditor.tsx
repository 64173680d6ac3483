/** Edits both ends of the waking window, which are saved together. */
import { useState } from 'react';

import { TimePill } from './TimePill';
import { WakingWindowBar } from './WakingWindowBar';
import { useAppStore, useServices } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getWindowMinutes } from '../../rules/wakingWindow';
import type { WakingWindow } from '../../types/anchors';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

interface TimeFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

interface WakingWindowEditorProps {
  initialWindow: WakingWindow;
  onSave(window: WakingWindow): void;
}

function TimeField(props: TimeFieldProps) {
  const { TimePicker } = useServices();
  const uses24HourClock = useAppStore('device', ({ locale }) => locale.uses24HourClock);
  const { formatClockTime } = useFormatters();
  return (
    <TimePicker
      {...props}
      uses24HourClock={uses24HourClock}
      renderButton={(openPicker) => (
        <Touchable
          aria-label={`${props.label} ${formatClockTime(props.value)}`}
          onPress={openPicker}
        >
          <TimePill text={formatClockTime(props.value)} />
        </Touchable>
      )}
    />
  );
}

export function WakingWindowEditor({ initialWindow, onSave }: WakingWindowEditorProps) {
  const [wakeStart, setWakeStart] = useState(initialWindow.wakeStart);
  const [wakeEnd, setWakeEnd] = useState(initialWindow.wakeEnd);
  const window = { wakeStart, wakeEnd };
  const isEmpty = getWindowMinutes(window) === 0;

  return (
    <>
      <ListGroup footnote={isEmpty ? undefined : 'Reminders stay within these hours.'}>
        <WakingWindowBar window={window} />
        <ListRow
          icon="sunny-outline"
          title="From"
          trailing={<TimeField label="From" value={wakeStart} onChange={setWakeStart} />}
        />
        <ListRow
          icon="moon-outline"
          title="Until"
          subtitle={wakeEnd < wakeStart ? 'The next day' : undefined}
          trailing={<TimeField label="Until" value={wakeEnd} onChange={setWakeEnd} />}
        />
      </ListGroup>
      {isEmpty && <Callout isError message="Choose two different times." />}
      <Button label="Save" disabled={isEmpty} onPress={() => onSave(window)} />
    </>
  );
}
