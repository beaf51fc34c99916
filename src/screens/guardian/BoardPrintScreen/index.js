import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/adult/Card';
import EmptyState from '../../../components/adult/EmptyState';
import Notice from '../../../components/adult/Notice';
import OptionGroup from '../../../components/adult/OptionGroup';
import ToggleRow from '../../../components/adult/ToggleRow';
import WordPicker from '../../../components/adult/WordPicker';
import PrintScreen from '../../../components/print/PrintScreen';
import Text from '../../../components/Text';
import { createTileLibrary } from '../../../content/library';
import { MAX_CHOSEN_TILE_COUNT } from '../../../domain/lowTechBoard';
import { useQuickTiles } from '../../../hooks/useQuickTiles';
import { useStudent } from '../../../hooks/useStudent';
import { useWordBoard } from '../../../hooks/useWordBoard';
import { createBoardPage } from '../../../printing/pages/board';
import { selectSettings } from '../../../state/settings';
import { BOARD_SOURCES, getBoardContent } from './boardContent';
import CategoryOptions from './components/CategoryOptions';
import { useChosenTiles } from './hooks/useChosenTiles';

const SOURCE_ICONS = { quick: 'flash', category: 'grid', chosen: 'heart' };
/** With more tiles than this, a picture prints under about 20 mm. */
const SMALL_TILE_THRESHOLD = 48;

export default function BoardPrintScreen({ route }) {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const student = useStudent(studentId);
  const settings = useSelector(state => selectSettings(state, studentId));
  const quickTiles = useQuickTiles(studentId);
  const wordBoard = useWordBoard({ studentId });
  const library = useMemo(() => createTileLibrary(wordBoard), [wordBoard]);
  const [chosenTiles, saveTileIds] = useChosenTiles(studentId, wordBoard);
  const [options, setOptions] = useState({
    source: 'quick',
    categoryId: library[0].id,
    sectionId: library[0].sections[0].id,
    hasEssentialRow: false,
  });
  const { source } = options;
  const updateOptions = patch => setOptions({ ...options, ...patch });

  const content = useMemo(
    () => getBoardContent(options, { quickTiles, chosenTiles, library }),
    [options, quickTiles, chosenTiles, library],
  );
  const tileCount = content.tiles.length;
  const page = useMemo(
    () =>
      tileCount > 0
        ? createBoardPage({ ...content, studentId, settings })
        : null,
    [content, tileCount, studentId, settings],
  );

  return (
    <PrintScreen
      title={t('print.board.title')}
      subtitle={student.displayLabel}
      page={page}
      emptyState={
        <EmptyState
          title={t('print.board.noWords')}
          message={t(`print.board.noWordsMessages.${source}`)}
        />
      }
    >
      <Card>
        <OptionGroup
          label={t('print.board.source')}
          minOptionWidth={72}
          options={BOARD_SOURCES.map(value => ({
            value,
            label: t(`print.board.sources.${value}`),
            icon: SOURCE_ICONS[value],
          }))}
          value={source}
          onChange={value => updateOptions({ source: value })}
        />
        <Text variant="caption" color="textSecondary">
          {t(`print.board.sourceHints.${source}`)}
        </Text>
        {source === 'category' && (
          <CategoryOptions
            library={library}
            options={options}
            onChange={updateOptions}
          />
        )}
        {source === 'chosen' && (
          <WordPicker
            studentId={studentId}
            categories={library}
            maxCount={MAX_CHOSEN_TILE_COUNT}
            value={chosenTiles.map(({ id }) => id)}
            onChange={saveTileIds}
          />
        )}
        {source !== 'quick' && (
          <ToggleRow
            title={t('print.board.essentialRow')}
            description={t('print.board.essentialRowHint')}
            value={options.hasEssentialRow}
            onChange={hasEssentialRow => updateOptions({ hasEssentialRow })}
          />
        )}
      </Card>
      {tileCount > SMALL_TILE_THRESHOLD && (
        <Notice message={t('print.board.smallTiles', { count: tileCount })} />
      )}
    </PrintScreen>
  );
}
