import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PillButton from './PillButton';
import RoundButton from './RoundButton';

export const STEP_CONTROL_SIZE = 64;

/**
 * Undo and "done" for a screen that shows one step at a time. Each is disabled without its
 * handler, so neither moves.
 */
export default function StepControls({ undoLabel, onUndo, onDone }) {
  const { t } = useTranslation();
  return (
    <>
      <RoundButton
        label={undoLabel}
        icon="arrow-undo"
        size={STEP_CONTROL_SIZE}
        disabled={!onUndo}
        onSelect={onUndo}
      />
      <PillButton
        label={t('day.done')}
        icon="checkmark-circle"
        disabled={!onDone}
        onSelect={onDone}
        style={styles.done}
      />
    </>
  );
}

const styles = StyleSheet.create({
  done: { flex: 1, minHeight: STEP_CONTROL_SIZE },
});
