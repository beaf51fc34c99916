import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChildMessage from '../../../components/child/ChildMessage';
import ChildScreen from '../../../components/child/ChildScreen';
import PagedGrid from '../../../components/child/PagedGrid';
import PictureTile from '../../../components/child/PictureTile';
import SectionTabs from '../../../components/child/SectionTabs';
import { getSpokenText } from '../../../domain/scheduleItems';
import { useChildNavigation } from '../../../hooks/useChildNavigation';
import { useScheduleItems } from '../../../hooks/useScheduleItems';
import { ROUTES } from '../../../navigation/routeNames';

export default function SafetyCardsScreen() {
  const { t } = useTranslation();
  const { openScreen } = useChildNavigation();
  const cards = useScheduleItems('safety');
  return (
    <ChildScreen section="talk">
      <SectionTabs section="talk" />
      {cards.length > 0 ? (
        <PagedGrid
          items={cards}
          renderItem={(card, size) => (
            <PictureTile
              label={card.label}
              imageRef={card.imageRef}
              isTyped={card.isTyped}
              tint="red"
              onSelect={() =>
                openScreen(ROUTES.safetyCard, getSpokenText(card), { card })
              }
              {...size}
            />
          )}
          gap={8}
          minCellWidth={140}
          minCellHeight={100}
          maxHeightRatio={1.2}
          isCentered
          style={styles.grid}
        />
      ) : (
        <ChildMessage pictureId="ring_buoy" message={t('talk.safety.empty')} />
      )}
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: 12, marginTop: 2, marginBottom: 8 },
});
