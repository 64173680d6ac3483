/** Sends a new code, after counting down to the time at which the server allows one. */
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { formatCountdown } from '../../rules/formatting';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

const RESEND_INTERVAL_SECONDS = 30;

interface ResendButtonProps {
  sentAtMs: number;
  isBusy: boolean;
  onPress(): void;
}

export function ResendButton({ sentAtMs, isBusy, onPress }: ResendButtonProps) {
  // Read from the clock, since timers stop while the user is in their mail app.
  const [nowMs, setNowMs] = useState(sentAtMs);
  const elapsedSeconds = Math.floor(Math.max(0, nowMs - sentAtMs) / 1000);
  const isWaiting = elapsedSeconds < RESEND_INTERVAL_SECONDS;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (!isWaiting) {
    return <Button label="Send a new code" variant="text" isBusy={isBusy} onPress={onPress} />;
  }
  return (
    <View style={styles.countdown}>
      <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.digits}>
        Send a new code in {formatCountdown(RESEND_INTERVAL_SECONDS - elapsedSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
