import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createPictureLibrary } from '../../content/library';
import LibrarySheet from './Library/LibrarySheet';

/** The picture library alone, shown while it is mounted. `onSelect` receives `{imageRef, label}`. */
export default function PictureSheet({ value, onSelect, onClose }) {
  const { t } = useTranslation();
  const categories = useMemo(() => createPictureLibrary(), []);
  return (
    <LibrarySheet
      title={t('media.picture.choose')}
      categories={categories}
      getTileProps={({ imageRef }) => ({ isSelected: imageRef === value })}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
