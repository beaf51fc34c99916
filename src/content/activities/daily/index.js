import dressing from './dressing';
import handwashing from './handwashing';
import objectUse from './objectUse';
import safety from './safety';
import sign from './sign';
import toileting from './toileting';

export default [handwashing, toileting, dressing, objectUse, sign, safety];
