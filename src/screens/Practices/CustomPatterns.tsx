/** The user's patterns, and the row that opens the builder. */
import { useNavigation } from '@react-navigation/native';

import { PatternRow } from './PatternRow';
import { useRowIconSize } from './useRowIconSize';
import { IconTile } from '../../components/domain/IconTile';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useAppStore } from '../../hooks/appContext';
import { useAccess } from '../../hooks/useAccess';

export function CustomPatterns() {
  const navigation = useNavigation();
  const patterns = useAppStore('patterns', (state) => state.patterns);
  const iconSize = useRowIconSize();
  const canAccess = useAccess();
  const isLocked = !canAccess('builder');
  const hasLockedPatterns = isLocked && patterns.length > 0;

  function openBuilder(): void {
    if (isLocked) navigation.navigate('Paywall', { destination: { type: 'builder' } });
    else navigation.navigate('PatternBuilder');
  }

  return (
    <ListGroup
      footnote={
        hasLockedPatterns
          ? 'Your patterns are kept, and open again with Premium.'
          : 'Shape a rhythm of your own, half a second at a time.'
      }
    >
      {patterns.map((pattern) => (
        <PatternRow key={pattern.id} pattern={pattern} />
      ))}
      <ListRow
        accessibilityHint={isLocked ? 'Locked. Opens Premium' : undefined}
        title="Custom builder"
        leading={<IconTile name="add" size={iconSize} />}
        trailing={
          isLocked ? (
            <Icon name="lock-closed-outline" size={20} color="onSurfaceVariant" />
          ) : undefined
        }
        onPress={openBuilder}
      />
    </ListGroup>
  );
}
