/** Shows the open session: ready, playing in its exercise's view, or summarized. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { BilateralPlayer } from './bilateral/BilateralPlayer';
import { BreathPlayer } from './breath/BreathPlayer';
import { ReadyView } from './ReadyView';
import { useOpenSession, useSessionActions } from './sessionHooks';
import type { NamedItems } from './steps/ItemFields';
import { StepPlayer } from './steps/StepPlayer';
import { SummaryView } from './summary/SummaryView';
import { TracePlayer } from './trace/TracePlayer';
import { useAppStore } from '../../hooks/appContext';
import { PaletteContext } from '../../theme/PaletteContext';
import { PLAYER_PALETTE } from '../../theme/palettes';

function SessionView() {
  const status = useAppStore('session', (state) => state.status);
  const { exercise } = useOpenSession((session) => session.request);
  const isScreenReaderOn = useAppStore('device', (state) => state.isScreenReaderOn);
  const [namedItems, setNamedItems] = useState<NamedItems>({});

  function renderPlayer() {
    if (status === 'ready') return <ReadyView />;
    if (exercise.steps.length > 0)
      return <StepPlayer namedItems={namedItems} onItemsChange={setNamedItems} />;
    if (exercise.category === 'bilateral') return <BilateralPlayer />;
    // A screen reader takes over touches, so the dot cannot be followed.
    if (exercise.traceShape && !isScreenReaderOn)
      return <TracePlayer shape={exercise.traceShape} />;
    return <BreathPlayer />;
  }

  if (status === 'finished') return <SummaryView namedItems={namedItems} />;
  return <PaletteContext value={PLAYER_PALETTE}>{renderPlayer()}</PaletteContext>;
}

export function PlayerScreen() {
  const navigation = useNavigation();
  const sessionId = useAppStore('session', ({ current }) => current?.id);
  const isUnderWay = useAppStore(
    'session',
    ({ status }) => status === 'running' || status === 'paused',
  );
  const isPreviewOver = useAppStore(
    'session',
    ({ status, current }) => status === 'finished' && current?.request.origin === 'preview',
  );
  const { end, close } = useSessionActions();

  // Android's Back ends the session as End does, and a second Back leaves the summary.
  usePreventRemove(isUnderWay, end);
  useEffect(() => close, [close]);

  // A preview stores nothing, so it has no summary.
  useEffect(() => {
    if (isPreviewOver) navigation.goBack();
  }, [isPreviewOver, navigation]);

  return sessionId && !isPreviewOver ? <SessionView key={sessionId} /> : null;
}
