import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMediaCleanup } from '../../hooks/useMediaCleanup';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Picture from '../Picture';
import Text from '../Text';
import Button from './Button';
import FieldError from './FieldError';
import PhotoButtons from './PhotoButtons';
import PictureSheet from './PictureSheet';

const PICTURE_SIZE = 80;

/**
 * A form field for an `imageRef`: a library picture or, under consent, a photo. It calls
 * `onChange(imageRef, libraryLabel)`. Keep it mounted until the record is saved: on
 * unmount it deletes every photo that it has held and no record refers to.
 */
export default function PicturePicker({ studentId, value, error, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isOpen, setOpen] = useState(false);
  useMediaCleanup(studentId, value);

  function selectEntry(entry) {
    setOpen(false);
    onChange(entry.imageRef, entry.label);
  }

  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">{t('media.picture.label')}</Text>
      <View style={styles.row}>
        <View
          testID="current-picture"
          style={[styles.frame, Boolean(error) && styles.invalidFrame]}
        >
          {value ? (
            <Picture
              imageRef={value}
              studentId={studentId}
              size={PICTURE_SIZE}
            />
          ) : (
            <Icon name="image-outline" size={40} color="textSecondary" />
          )}
        </View>
        <Button
          variant="outline"
          isCompact
          icon="grid"
          label={t('media.picture.choose')}
          onPress={() => setOpen(true)}
          style={styles.button}
        />
      </View>
      <FieldError message={error} />
      <PhotoButtons
        studentId={studentId}
        onImport={({ mediaRef }) => onChange(mediaRef)}
      />
      {isOpen && (
        <PictureSheet
          value={value}
          onSelect={selectEntry}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    field: { gap: 10 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    frame: {
      width: PICTURE_SIZE + 16,
      height: PICTURE_SIZE + 16,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.medium,
      backgroundColor: colors.page,
      ...outline,
    },
    invalidFrame: { borderWidth: 1.5, borderColor: colors.error },
    button: { flex: 1 },
  });
