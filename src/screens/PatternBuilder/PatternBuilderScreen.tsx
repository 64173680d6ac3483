/** Creates, edits, previews and deletes a custom breathing pattern. */
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { CycleCard } from './CycleCard';
import { TimingRow } from './TimingRow';
import { useDiscardGuard } from './useDiscardGuard';
import { usePatternDraft } from './usePatternDraft';
import { DeletePatternSheet } from '../../components/domain/DeletePatternSheet';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TextField } from '../../components/ui/TextField';
import { useAccess } from '../../hooks/useAccess';
import { useLayout } from '../../hooks/useLayout';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { getPhasesCaution } from '../../rules/catalog';
import { TIMING_FIELDS, validatePatternName } from '../../rules/patternTimings';
import { SPACING } from '../../theme/metrics';
import type { RootScreenProps } from '../../types/navigation';
import { MAX_PATTERN_NAME_LENGTH } from '../../types/records';

/** The index of `CycleCard` in the content. It stays in view while the steppers scroll. */
const STICKY_INDICES = [1];

export function PatternBuilderScreen({ navigation, route }: RootScreenProps<'PatternBuilder'>) {
  const draft = usePatternDraft(route.params?.patternId);
  const guard = useDiscardGuard(draft.hasChanges);
  const canAccess = useAccess();
  const { previewPattern } = useSessionLauncher();
  const { hasLargeText } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const nameRef = useRef<TextInput>(null);
  const [status, setStatus] = useState<'idle' | 'invalid' | 'saving' | 'failed'>('idle');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const nameError = validatePatternName(draft.name);
  const isNameErrorShown = status === 'invalid' || draft.name.length > MAX_PATTERN_NAME_LENGTH;
  const caution = getPhasesCaution(draft.phases);

  /** A plan can lapse while the builder is open. The draft then waits under the paywall. */
  function runIfUnlocked(action: () => void): void {
    if (canAccess('builder')) action();
    else navigation.navigate('Paywall');
  }

  function startPreview(): void {
    Keyboard.dismiss();
    previewPattern({ id: draft.id, name: draft.name.trim() || 'Preview', phases: draft.phases });
  }

  function savePattern(): void {
    if (nameError) {
      setStatus('invalid');
      scrollRef.current?.scrollTo({ y: 0 });
      nameRef.current?.focus();
      return;
    }
    setStatus('saving');
    draft.save().then(guard.closeScreen, () => setStatus('failed'));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={draft.original ? 'Edit pattern' : 'New pattern'}
          action={
            draft.original && (
              <IconButton
                icon="trash-outline"
                label="Delete pattern"
                onPress={() => setIsConfirmingDelete(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          {status === 'failed' && (
            <Callout isError message="Your pattern couldn’t be saved. Please try again." />
          )}
          <View style={styles.actions}>
            <Button
              label="Preview"
              variant="secondary"
              onPress={() => runIfUnlocked(startPreview)}
              style={styles.action}
            />
            <Button
              label="Save"
              isBusy={status === 'saving'}
              onPress={() => runIfUnlocked(savePattern)}
              style={styles.action}
            />
          </View>
          {draft.original && (
            <DeletePatternSheet
              pattern={draft.original}
              isVisible={isConfirmingDelete}
              onClose={() => setIsConfirmingDelete(false)}
              onDeleted={guard.closeScreen}
            />
          )}
          <ConfirmSheet
            isVisible={guard.isConfirming}
            title="Leave without saving?"
            message="Your changes to this pattern will be lost."
            confirmLabel="Discard changes"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={guard.confirmDiscard}
            onCancel={guard.cancelDiscard}
          />
        </>
      }
      contentStyle={styles.content}
      scrollProps={{
        ref: scrollRef,
        stickyHeaderIndices: hasLargeText ? undefined : STICKY_INDICES,
      }}
    >
      <TextField
        ref={nameRef}
        label="Name"
        placeholder="Before bed"
        hint={`${draft.name.length}/${MAX_PATTERN_NAME_LENGTH}`}
        error={isNameErrorShown ? nameError : null}
        value={draft.name}
        onChangeText={draft.setName}
        returnKeyType="done"
      />
      <CycleCard phases={draft.phases} />
      <ListGroup>
        {TIMING_FIELDS.map((field) => (
          <TimingRow
            key={field.key}
            field={field}
            seconds={draft.timings[field.key]}
            onChange={(seconds) => draft.setTiming(field.key, seconds)}
          />
        ))}
      </ListGroup>
      {caution && <Callout message={caution} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flexGrow: 1 },
});
