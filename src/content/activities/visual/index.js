import color from './color';
import missingPart from './missingPart';
import recall from './recall';
import samePicture from './samePicture';
import shadow from './shadow';
import shape from './shape';

export default [samePicture, color, shape, shadow, missingPart, recall];
