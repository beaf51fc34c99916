import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Picture from '../../../../components/Picture';
import Selectable from '../../../../components/selection/Selectable';
import Text from '../../../../components/Text';
import { CATEGORIES } from '../../../../content/lexicon';
import { getCategoryTint } from '../../../../content/wordBoard';
import { useChildNavigation } from '../../../../hooks/useChildNavigation';
import { useServices } from '../../../../hooks/useServices';
import { useStyles, useTheme } from '../../../../hooks/useTheme';
import { ROUTES } from '../../../../navigation/routeNames';
import { CHILD_TARGET_SIZE, RADII } from '../../../../theme';

export const OPTIONS_PANEL_ID = 'options';

const SINGLE_ROW_WIDTH = 640;
const LABEL_WIDTH = 52;

const CategoryButton = memo(function CategoryButton({
  id,
  label,
  pictureId,
  tint,
  isCurrent,
  onSelect,
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const flexBasis =
    useWindowDimensions().width >= SINGLE_ROW_WIDTH ? '8%' : '18%';
  const backgroundColor = tint ? colors.tints[tint] : colors.control;
  return (
    <Selectable
      label={label}
      aria-selected={isCurrent}
      scanGroup="categories"
      style={[
        styles.button,
        { flexBasis, backgroundColor },
        isCurrent && styles.current,
      ]}
      onSelect={() => onSelect(id, label)}
    >
      <Picture pictureId={pictureId} size={32} />
      <Text
        variant="label"
        size={12}
        maxScale={1.1}
        numberOfLines={1}
        fitWidth={LABEL_WIDTH}
      >
        {label}
      </Text>
    </Selectable>
  );
});

/** The word categories, the grammar toggles and the saved sentences. */
function CategoryBar({ panelId, onChange }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { openScreen } = useChildNavigation();
  const styles = useStyles(createStyles);
  const openPanel = useCallback(
    (id, label) => {
      speech.speak(label);
      onChange(id);
    },
    [speech, onChange],
  );
  const panels = [
    ...CATEGORIES,
    {
      id: OPTIONS_PANEL_ID,
      label: t('talk.sentence.options'),
      pictureId: 'clock',
    },
  ];
  return (
    <View style={styles.bar}>
      {panels.map(({ id, label, pictureId }) => (
        <CategoryButton
          key={id}
          id={id}
          label={label}
          pictureId={pictureId}
          tint={getCategoryTint(id)}
          isCurrent={id === panelId}
          onSelect={openPanel}
        />
      ))}
      <CategoryButton
        label={t('talk.sentence.savedList')}
        pictureId="star"
        onSelect={() =>
          openScreen(ROUTES.savedSentences, t('talk.sentence.savedList'))
        }
      />
    </View>
  );
}

export default memo(CategoryBar);

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
    button: {
      flexGrow: 1,
      height: CHILD_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.small,
      ...outline,
    },
    current: { borderWidth: 3, borderColor: colors.accent },
  });
