import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ChildHeader from '../../../components/child/ChildHeader';
import ChildMessage from '../../../components/child/ChildMessage';
import ChildScreen from '../../../components/child/ChildScreen';
import PagedGrid from '../../../components/child/PagedGrid';
import TileSequence from '../../../components/child/TileSequence';
import Picture from '../../../components/Picture';
import Selectable from '../../../components/selection/Selectable';
import Text from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import { useStyles } from '../../../hooks/useTheme';
import { useWordBoard } from '../../../hooks/useWordBoard';
import { selectRecords } from '../../../state/records';
import { PAGE_MARGIN, RADII } from '../../../theme';

const PADDING = 12;

/** The sentences that the child saved, oldest first, so that each keeps its position. */
export default function SavedSentencesScreen() {
  const { t } = useTranslation();
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const board = useWordBoard();
  const records = useSelector(state => selectRecords(state, 'sentences'));
  const sentences = [...records].sort((a, b) =>
    a.createdAt.localeCompare(b.createdAt),
  );

  function renderSentence({ tileIds, text }, { width, height }) {
    const innerWidth = width - 2 * PADDING;
    const halfHeight = (height - 2 * PADDING) / 2;
    return (
      <Selectable
        label={text}
        onSelect={() => speech.speak(text)}
        style={[styles.card, { width, height }]}
      >
        <TileSequence
          tiles={tileIds.map(board.getTile).filter(Boolean)}
          width={innerWidth}
          height={halfHeight + 4}
        />
        <Text
          variant="heading"
          numberOfLines={2}
          fitWidth={innerWidth}
          fitHeight={halfHeight - 4}
        >
          {text}
        </Text>
      </Selectable>
    );
  }

  return (
    <ChildScreen section="talk" isBoard={sentences.length > 0}>
      <ChildHeader
        title={t('talk.sentence.savedList')}
        hasBackButton
        accessory={
          <Picture pictureId="star" imageStyle="realistic" size={44} />
        }
      />
      {sentences.length > 0 ? (
        <PagedGrid
          items={sentences}
          renderItem={renderSentence}
          minCellWidth={300}
          minCellHeight={116}
          maxCellWidth={560}
          maxCellHeight={200}
          maxHeightRatio={0.36}
          style={styles.grid}
        />
      ) : (
        <ChildMessage pictureId="star" message={t('talk.savedEmpty')} />
      )}
    </ChildScreen>
  );
}

const createStyles = ({ surface }) =>
  StyleSheet.create({
    grid: { marginHorizontal: PAGE_MARGIN, marginTop: 4, marginBottom: 12 },
    card: {
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: PADDING - 2,
      borderRadius: RADII.large,
      ...surface,
    },
  });
