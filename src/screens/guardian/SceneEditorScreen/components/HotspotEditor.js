import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/adult/Button';
import ButtonRow from '../../../../components/adult/ButtonRow';
import Card from '../../../../components/adult/Card';
import Text from '../../../../components/Text';
import {
  addHotspot,
  hasWord,
  MAX_HOTSPOT_COUNT,
  removeHotspot,
  rotateScene,
  updateHotspot,
} from '../../../../domain/scenes';
import { useServices } from '../../../../hooks/useServices';
import HotspotCanvas from './HotspotCanvas';
import HotspotRow from './HotspotRow';

const CENTER = { x: 0.5, y: 0.5 };

/** The photo and its hotspots. `onChange` takes a state updater of the scene. */
export default function HotspotEditor({
  scene,
  studentId,
  showsErrors,
  onChange,
}) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [movingId, setMovingId] = useState(null);
  const movingIndex = scene.hotspots.findIndex(({ id }) => id === movingId);
  const isMoving = movingIndex >= 0;
  const isFull = scene.hotspots.length >= MAX_HOTSPOT_COUNT;
  const hint = isMoving
    ? t('scenes.editor.moveHint', { number: movingIndex + 1 })
    : t(isFull ? 'scenes.editor.fullHint' : 'scenes.editor.addHint', {
        maxCount: MAX_HOTSPOT_COUNT,
      });

  function createHotspot(point) {
    const id = createId();
    onChange(current => addHotspot(current, { id, ...point }));
  }

  function moveHotspot(id, point) {
    setMovingId(null);
    onChange(current => updateHotspot(current, id, point));
  }

  return (
    <>
      <HotspotCanvas
        scene={scene}
        studentId={studentId}
        activeId={movingId}
        onTap={point =>
          isMoving ? moveHotspot(movingId, point) : createHotspot(point)
        }
        onMove={moveHotspot}
      />
      <Card>
        <Text
          size={14}
          color={isMoving || isFull ? 'accentText' : 'textSecondary'}
          aria-live="polite"
        >
          {hint}
        </Text>
        {scene.hotspots.map((hotspot, index) => (
          <HotspotRow
            key={hotspot.id}
            number={index + 1}
            word={hotspot.word}
            hasError={showsErrors && !hasWord(hotspot)}
            isMoving={index === movingIndex}
            onChangeWord={word =>
              onChange(current => updateHotspot(current, hotspot.id, { word }))
            }
            onToggleMove={() =>
              setMovingId(index === movingIndex ? null : hotspot.id)
            }
            onRemove={() =>
              onChange(current => removeHotspot(current, hotspot.id))
            }
          />
        ))}
        <ButtonRow>
          <Button
            variant="outline"
            isCompact
            icon="add"
            label={t('scenes.editor.addHotspot')}
            disabled={isFull}
            onPress={() => createHotspot(CENTER)}
          />
          <Button
            variant="outline"
            isCompact
            icon="refresh"
            label={t('scenes.editor.rotate')}
            onPress={() => onChange(rotateScene)}
          />
        </ButtonRow>
      </Card>
    </>
  );
}
