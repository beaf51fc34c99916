import { AREAS } from '../../content/areas';
import { useChildNavigation } from '../../hooks/useChildNavigation';
import { ROUTES } from '../../navigation/routeNames';
import PagedGrid from './PagedGrid';
import PictureTile from './PictureTile';

/** The eight areas, each of which opens its activities. `gridProps` size the tiles. */
export default function AreaGrid(gridProps) {
  const { openScreen } = useChildNavigation();
  return (
    <PagedGrid
      items={AREAS}
      renderItem={({ id, title, pictureId, tint }, size) => (
        <PictureTile
          label={title}
          pictureId={pictureId}
          imageStyle="realistic"
          tint={tint}
          onSelect={() =>
            openScreen(ROUTES.areaActivities, title, { areaId: id })
          }
          {...size}
        />
      )}
      {...gridProps}
    />
  );
}
