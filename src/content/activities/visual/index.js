import shape from './shape';

export default [shape];
