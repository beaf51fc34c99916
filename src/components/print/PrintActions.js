import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import Button from '../adult/Button';
import Notice from '../adult/Notice';

/** `method` names a method of the print service. */
const ACTIONS = [
  { method: 'sharePdf', icon: 'share-outline', variant: 'outline' },
  { method: 'printHtml', icon: 'print', variant: 'primary' },
];

/** The share and print buttons of a `usePrint` state. */
export default function PrintActions({ status, printDocument }) {
  const { t } = useTranslation();
  const { print } = useServices();
  const { isLargeText } = useTheme();
  const [busyMethod, setBusyMethod] = useState(null);
  const [failedMethod, setFailedMethod] = useState(null);

  async function runAction(method) {
    setBusyMethod(method);
    setFailedMethod(null);
    try {
      await print[method](printDocument);
    } catch {
      setFailedMethod(method);
    }
    setBusyMethod(null);
  }

  return (
    <>
      {failedMethod && (
        <Notice tone="error" message={t(`print.failures.${failedMethod}`)} />
      )}
      <View style={styles.actions}>
        {ACTIONS.map(({ method, icon, variant }) => (
          <Button
            key={method}
            label={t(`print.actions.${method}`)}
            icon={isLargeText ? undefined : icon}
            variant={variant}
            isCompact={isLargeText}
            isBusy={busyMethod === method}
            disabled={status !== 'ready' || busyMethod !== null}
            onPress={() => runAction(method)}
            style={styles.action}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
