import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMediaConsent } from '../../hooks/useMediaConsent';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import Button from './Button';
import ButtonRow from './ButtonRow';
import { ConsentNotice, MediaErrorNotice } from './MediaNotices';

const SOURCES = [
  { source: 'library', icon: 'images' },
  { source: 'camera', icon: 'camera' },
];

/** Picks or takes a photo under consent, then calls `onImport({mediaRef, aspectRatio})`. */
export default function PhotoButtons({ studentId, onImport }) {
  const { t } = useTranslation();
  const hasConsent = useMediaConsent(studentId);
  const { importPhoto, busySource, errorKind } = usePhotoImport(
    studentId,
    onImport,
  );
  return (
    <View style={styles.group}>
      <ButtonRow>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="outline"
            isCompact
            icon={hasConsent ? icon : 'lock-closed'}
            label={t(`media.photo.${source}`)}
            isBusy={busySource === source}
            disabled={!hasConsent || busySource !== null}
            onPress={() => importPhoto(source)}
          />
        ))}
      </ButtonRow>
      {!hasConsent && <ConsentNotice studentId={studentId} mediaKind="photo" />}
      {hasConsent && errorKind && (
        <MediaErrorNotice mediaKind="photo" errorKind={errorKind} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
});
