import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../../components/adult/Touchable';
import Text from '../../../../components/Text';
import { useStyles } from '../../../../hooks/useTheme';
import { ADULT_TARGET_SIZE, RADII } from '../../../../theme';

const OBSERVATIONS = ['vocalized', 'approximate', 'accurate', 'listened'];

function BarButton({ label, isSelected, disabled, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <Text
        variant="label"
        size={13}
        maxScale={1.1}
        align="center"
        color={isSelected ? 'adultBar' : 'onPrimary'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Lets an adult note what they heard in item `itemIndex` (null before the first), and speak the model themselves. */
export default function SpeechControls({
  itemIndex,
  isLiveModel,
  onLiveModelChange,
  onObservation,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [latestEntry, setLatestEntry] = useState(null);

  function saveObservation(observation) {
    const entry = { itemIndex, observation };
    setLatestEntry(entry);
    onObservation(entry);
  }

  return (
    <View style={styles.row}>
      {OBSERVATIONS.map(observation => (
        <BarButton
          key={observation}
          label={t(`openEnded.observations.${observation}`)}
          isSelected={
            latestEntry?.itemIndex === itemIndex &&
            latestEntry.observation === observation
          }
          disabled={itemIndex === null}
          onPress={() => saveObservation(observation)}
        />
      ))}
      <BarButton
        label={t('openEnded.liveModel')}
        isSelected={isLiveModel}
        onPress={() => onLiveModelChange(!isLiveModel)}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 4 },
    button: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: ADULT_TARGET_SIZE,
      borderRadius: RADII.small,
      backgroundColor: colors.onPrimarySoft,
    },
    selectedButton: { backgroundColor: colors.card },
  });
