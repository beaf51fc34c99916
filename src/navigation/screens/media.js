import { ROUTES } from '../routeNames';

export default {
  [ROUTES.consent]: () =>
    require('../../screens/guardian/ConsentScreen').default,
  [ROUTES.tileList]: () =>
    require('../../screens/guardian/TileListScreen').default,
  [ROUTES.tileEditor]: () =>
    require('../../screens/guardian/TileEditorScreen').default,
  [ROUTES.sceneList]: () =>
    require('../../screens/guardian/SceneListScreen').default,
  [ROUTES.sceneEditor]: () =>
    require('../../screens/guardian/SceneEditorScreen').default,
};
