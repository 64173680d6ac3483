/** One day's sessions and check-ins, in the order in which they happened. */
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '../../components/domain/EmptyState';
import { RecordedExerciseIcon } from '../../components/domain/RecordedExerciseIcon';
import { StateGlyph } from '../../components/domain/StateGlyph';
import { Callout } from '../../components/ui/Callout';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { BODY_STATE_TEXT } from '../../data/bodyStates';
import { useAppStore } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useProgressQuery } from '../../hooks/useProgressQuery';
import { formatDuration } from '../../rules/formatting';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { type CheckIn, MAX_INTENSITY, type Session } from '../../types/records';

interface DayRecordsProps {
  localDate: string;
}

function getStartMs(record: Session | CheckIn): number {
  return Date.parse('at' in record ? record.at : record.startedAt);
}

function joinDetails(...details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

function RecordRow({ record }: { record: Session | CheckIn }) {
  const time = useFormatters().formatTime(new Date(getStartMs(record)));
  if ('at' in record) {
    const { state, intensity } = record;
    return (
      <ListRow
        leading={<StateGlyph state={state} size={MIN_TARGET_SIZE} />}
        title={BODY_STATE_TEXT[state].label}
        subtitle={joinDetails(
          time,
          'Check-in',
          intensity !== null && `${intensity} of ${MAX_INTENSITY}`,
        )}
      />
    );
  }
  const { exerciseId, exerciseTitle, calmSeconds, completed, postState } = record;
  return (
    <ListRow
      leading={<RecordedExerciseIcon exerciseId={exerciseId} size={MIN_TARGET_SIZE} />}
      title={exerciseTitle}
      subtitle={joinDetails(
        time,
        formatDuration(calmSeconds),
        postState && `${BODY_STATE_TEXT[postState].label} after`,
        !completed && 'Not in your totals',
      )}
    />
  );
}

export function DayRecords({ localDate }: DayRecordsProps) {
  const palette = usePalette();
  const readDay = useAppStore('progress', (state) => state.readDay);
  const query = useProgressQuery(readDay, localDate);

  if (query.status === 'loading') {
    return <ActivityIndicator aria-label="Loading this day" color={palette.primary} />;
  }
  if (query.status === 'failed') {
    return (
      <Callout
        isError
        message="This day couldn’t be read. It is still on your phone."
        action={{ label: 'Try again', onPress: query.retry }}
      />
    );
  }

  const records = [...query.data.checkIns, ...query.data.sessions].sort(
    (a, b) => getStartMs(a) - getStartMs(b),
  );
  if (records.length === 0) {
    return (
      <EmptyState
        icon="leaf-outline"
        title="A quiet day"
        message="Sessions and check-ins show up here."
      />
    );
  }
  return (
    <ListGroup>
      {records.map((record) => (
        <RecordRow key={record.id} record={record} />
      ))}
    </ListGroup>
  );
}
