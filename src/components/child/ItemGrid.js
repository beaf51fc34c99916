import { getItemTint } from '../../content/routines/tints';
import PagedGrid from './PagedGrid';
import PictureTile from './PictureTile';

/** Pages of pastel tiles for schedule items, such as tasks or breaks. */
export default function ItemGrid({ items, onSelect }) {
  return (
    <PagedGrid
      items={items}
      minCellWidth={120}
      minCellHeight={116}
      maxCellWidth={340}
      maxCellHeight={300}
      maxHeightRatio={1.7}
      renderItem={(item, size) => (
        <PictureTile
          label={item.label}
          imageRef={item.imageRef}
          isTyped={item.isTyped}
          tint={getItemTint(item)}
          onSelect={() => onSelect(item)}
          {...size}
        />
      )}
    />
  );
}
