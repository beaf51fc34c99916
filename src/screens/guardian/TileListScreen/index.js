import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import OptionGroup from '../../../components/adult/OptionGroup';
import { useStudent } from '../../../hooks/useStudent';
import { ROUTES } from '../../../navigation/routeNames';
import QuickTileGrid from './components/QuickTileGrid';
import SavedSentenceList from './components/SavedSentenceList';
import WordTileBrowser from './components/WordTileBrowser';

const PANELS = {
  quick: QuickTileGrid,
  words: WordTileBrowser,
  sentences: SavedSentenceList,
};

/** A child's quick-talk tiles, words and saved sentences. */
export default function TileListScreen({ navigation, route }) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const [tabId, setTabId] = useState('quick');
  const Panel = PANELS[tabId];
  const isWordTab = tabId === 'words';
  const openEditor = useCallback(
    tile =>
      navigation.navigate(ROUTES.tileEditor, { studentId, tileId: tile?.id }),
    [navigation, studentId],
  );
  return (
    <AdultScreen
      title={t('tiles.title')}
      subtitle={student.displayLabel}
      accessory={
        isWordTab && (
          <Button
            isCompact
            icon="add"
            label={t('tiles.add')}
            onPress={() => openEditor()}
          />
        )
      }
      isScrollable={!isWordTab}
    >
      <OptionGroup
        options={Object.keys(PANELS).map(value => ({
          value,
          label: t(`tiles.tabs.${value}`),
        }))}
        value={tabId}
        minOptionWidth={48}
        onChange={setTabId}
      />
      <Panel studentId={studentId} onSelect={openEditor} />
    </AdultScreen>
  );
}
