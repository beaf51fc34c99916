export {
  createPlayState,
  getSegment,
  listVisibleOptions,
  reducePlay,
} from './playReducer';
