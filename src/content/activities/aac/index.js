import conversation from './conversation';
import findSymbol from './findSymbol';
import moreStop from './moreStop';
import request from './request';
import sentence from './sentence';
import situation from './situation';

export default [
  request,
  moreStop,
  conversation,
  findSymbol,
  situation,
  sentence,
];
